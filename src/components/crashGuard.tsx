import {RunningAppContext} from 'hooks';
import {Component, type ContextType, type ReactNode} from 'react';
import {strings} from 'strings';
import {Button} from './button';
import {EmptyState} from './notices';
import {Page} from './page';

/** Keeps a fault in one screen from taking the app down. */
export class CrashGuard extends Component<{children: ReactNode}> {
  static override contextType = RunningAppContext;
  override state = {crashed: false};

  static getDerivedStateFromError = () => ({crashed: true});

  override componentDidCatch(error: unknown) {
    const app = this.context as ContextType<typeof RunningAppContext>;
    app?.log.failure('Showing a screen')(error);
  }

  override render() {
    const {crash, retry} = strings.common;
    return this.state.crashed ? (
      <Page>
        <EmptyState
          icon="alert"
          tone="warning"
          title={crash.title}
          text={crash.body}>
          <Button
            title={retry}
            onPress={() => this.setState({crashed: false})}
          />
        </EmptyState>
      </Page>
    ) : (
      this.props.children
    );
  }
}
