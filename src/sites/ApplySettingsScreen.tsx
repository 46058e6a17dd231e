import {
  Banner,
  Button,
  Card,
  EmptyState,
  Page,
  ProgressBar,
  Row,
  SectionTitle,
  Text,
} from 'components';
import {InitialsField, SIGNED} from 'components/signature';
import {
  devices,
  selectSerialsByName,
  selectSerialsBySite,
  selectSiteOf,
} from 'devices';
import {useApp, useAppNavigation, useTask, useZodForm} from 'hooks';
import {useMemo, useState} from 'react';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {pause} from 'tools/steps';
import {
  applyCopy,
  changesAnything,
  describeSettings,
  initialsOf,
  planCopy,
} from './copySettings';

const {copy: words, batch} = strings.sites;

interface Props {
  serials: string[];
  onChoose(from: string | undefined): void;
}

/** Devices that have settings, by name and this site's first. */
function Sources({serials, onChoose}: Props) {
  const app = useApp();
  const state = app.getState();
  const own = selectSiteOf(state, serials[0]);
  const sources = [...new Set([own, ...selectSerialsBySite(state).keys()])]
    .flatMap(site => selectSerialsByName(state, site))
    .map(serial => ({serial, lines: describeSettings(app, state, serial)}))
    .filter(({lines}) => lines.length > 0);
  return (
    <Page>
      {sources.length === 0 ? (
        <EmptyState
          icon="tune"
          title={words.noSource}
          text={words.noSourceHelp}
        />
      ) : (
        <>
          <SectionTitle>{words.from}</SectionTitle>
          <Card flush>
            {sources.map(({serial, lines}) => (
              <Row
                opens
                key={serial}
                title={devices.one(state, serial)?.name ?? serial}
                detail={lines.join('\n')}
                onPress={() => onChoose(serial)}
              />
            ))}
          </Card>
        </>
      )}
    </Page>
  );
}

/** What is applied is the plan that was shown. */
function Preview({serials, from, onChoose}: Props & {from: string}) {
  const app = useApp();
  const navigation = useAppNavigation();
  const nameOf = (serial: string) =>
    devices.one(app.getState(), serial)?.name ?? serial;
  const targets = useMemo(
    () =>
      serials
        .filter(serial => serial !== from)
        .map(serial => ({
          serial,
          plan: planCopy(app, app.getState(), from, serial),
        })),
    [app, serials, from],
  );
  const changing = targets.filter(({plan}) => changesAnything(plan));
  const suggested = initialsOf(targets.flatMap(({plan}) => plan));
  const {control, handleSubmit} = useZodForm(SIGNED, {
    initials: suggested ?? '',
  });
  const [applied, setApplied] = useState<string[]>([]);
  const left = changing.filter(({serial}) => !applied.includes(serial));
  const applying = useTask(
    'Applying settings',
    async ({signal}, initials?: string) => {
      for (const {serial, plan} of left) {
        if (!signal.aborted) {
          applyCopy(app, plan, initials);
          setApplied(before => [...before, serial]);
          await pause(0, signal);
        }
      }
    },
  );
  const start = () =>
    suggested === undefined
      ? applying.start()
      : handleSubmit(({initials}) => applying.start(initials))();

  const footer = applying.running ? (
    <>
      <ProgressBar
        label={batch.working}
        fraction={applied.length / changing.length}
      />
      <Button
        kind="tonal"
        title={strings.common.cancel}
        onPress={applying.cancel}
      />
    </>
  ) : left.length > 0 ? (
    <>
      {suggested !== undefined && <InitialsField control={control} />}
      <Button title={words.button(left.length)} onPress={start} />
    </>
  ) : (
    <Button title={strings.common.done} onPress={navigation.goBack} />
  );
  return (
    <Page footer={footer}>
      {applied.length > 0 ? (
        <Banner
          tone={left.length > 0 ? 'info' : 'good'}
          text={words.done(applied.length)}
        />
      ) : (
        <Card title={words.source(nameOf(from))}>
          <Text tone="muted">{words.promise}</Text>
          <Button
            kind="text"
            title={words.other}
            onPress={() => onChoose(undefined)}
          />
        </Card>
      )}
      {targets.length > 0 && (
        <Card flush>
          {targets.map(({serial, plan}) => (
            <Row
              key={serial}
              icon={
                applied.includes(serial)
                  ? 'check-circle'
                  : changesAnything(plan)
                    ? 'pencil-outline'
                    : 'minus'
              }
              tone={applied.includes(serial) ? 'good' : undefined}
              title={nameOf(serial)}
              detail={plan.length === 0 ? words.same : undefined}>
              {plan.map(({text, apply}) => (
                <Text
                  key={text}
                  variant="detail"
                  tone={apply ? 'muted' : 'warning'}>
                  {text}
                </Text>
              ))}
            </Row>
          ))}
        </Card>
      )}
    </Page>
  );
}

export function ApplySettingsScreen({route}: ScreenProps<'ApplySettings'>) {
  const {serials} = route.params;
  const [from, setFrom] = useState<string>();
  return from === undefined ? (
    <Sources serials={serials} onChoose={setFrom} />
  ) : (
    <Preview serials={serials} from={from} onChoose={setFrom} />
  );
}
