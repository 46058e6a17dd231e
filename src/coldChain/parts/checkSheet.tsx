import {
  Banner,
  Button,
  ProgressBar,
  Sheet,
  Text,
  useSnackbar,
} from 'components';
import {InitialsField, SIGNED} from 'components/signature';
import {selectSync} from 'history/selectors';
import {useApp, useAppSelector, useJob, useTask, useZodForm} from 'hooks';
import {useCallback, useState} from 'react';
import {strings} from 'strings';
import {confirmCheck, prepareCheck, type PreparedCheck} from '../actions';
import {selectLastInitials} from '../selectors';
import {CheckFindings} from './checkFindings';

const words = strings.coldChain.check;

/** Syncs, shows the figures since the last check, and records those at the moment of signing. */
export function CheckSheet({
  serial,
  onClose,
}: {
  serial: string;
  onClose(): void;
}) {
  const app = useApp();
  const say = useSnackbar();
  const {control, handleSubmit} = useZodForm(SIGNED, {
    initials: selectLastInitials(app.getState()),
  });
  const progress = useAppSelector(state => selectSync(state, serial).progress);
  const [changed, setChanged] = useState<PreparedCheck>();
  const {value, running, rerun} = useJob(
    useCallback(() => prepareCheck(app, serial), [app, serial]),
  );
  const shown = running ? undefined : (changed ?? value);
  const signing = useTask(
    'Signing a check',
    async (_, seen: PreparedCheck, initials: string) => {
      const outcome = await confirmCheck(app, serial, seen, initials);
      if ('changed' in outcome) {
        return setChanged(outcome.changed);
      }
      onClose();
      return outcome.saved && say(words.saved);
    },
  );
  const retry = () => {
    setChanged(undefined);
    rerun();
  };
  return (
    <Sheet title={words.title} onClose={onClose}>
      {running ? (
        <>
          <Text tone="muted">{words.syncing}</Text>
          <ProgressBar label={words.syncing} fraction={progress || undefined} />
        </>
      ) : (
        <CheckFindings serial={serial} check={shown} onRetry={retry} />
      )}
      {changed && <Banner tone="warning" text={words.changed} />}
      {signing.failed && <Banner tone="warning" text={words.failed} />}
      <InitialsField control={control} />
      <Button
        title={words.save}
        disabled={!shown?.drafts}
        busy={signing.running}
        onPress={() =>
          handleSubmit(
            ({initials}) => shown && signing.start(shown, initials),
          )()
        }
      />
    </Sheet>
  );
}
