import {
  Banner,
  Button,
  Card,
  DateField,
  EmptyState,
  FormField,
  Page,
  RadioList,
  Row,
  SectionTitle,
  Text,
  TimeField,
  useSnackbar,
} from 'components';
import {InitialsField, SIGNED} from 'components/signature';
import {devices} from 'devices';
import deepEqual from 'fast-deep-equal';
import {replacements, selectSummary} from 'history';
import {
  useApp,
  useAppNavigation,
  useAppSelector,
  useTask,
  useZodForm,
} from 'hooks';
import {useState} from 'react';
import type {RootState} from 'runtime/context';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {formatDateTime} from 'tools/format';
import {dayText, fromWall, localZone, toWall} from 'tools/zone';
import {
  replaceLogger,
  selectHasOwnPast,
  selectProbePairs,
} from './replaceLogger';
import {nameOfProbe, selectProbes} from './selectors';
import {checks, profiles} from './state';
import {fieldsOf, wallInput} from './trip';

const words = strings.records.replace;

/** The saved devices with a temperature, the one added last first. */
const selectCandidates = (state: RootState, old: string) =>
  Object.values(devices.all(state))
    .filter(({id}) => id !== old && selectProbes(state, id).length > 0)
    .sort((a, b) => b.addedAt - a.addedAt)
    .map(({id, name}) => ({value: id, title: name, detail: id}));

/** The names of the probes in use that the new logger lacks. */
const selectUnmatched = (state: RootState, old: string, next: string) =>
  selectProbePairs(state, old, next).flatMap(({probe, target}) =>
    probe.profile && !target ? nameOfProbe(probe) : [],
  );

const SCHEMA = SIGNED.extend({
  at: wallInput
    .transform(wall => fromWall(wall, localZone()))
    .refine(at => at <= Date.now(), {path: ['time'], error: words.inFuture}),
});

export function ReplaceLoggerScreen({
  navigation,
  route,
}: ScreenProps<'ReplaceLogger'>) {
  const {serial} = route.params;
  const app = useApp();
  const say = useSnackbar();
  const [next, setNext] = useState<string>();
  const candidates = useAppSelector(
    state => selectCandidates(state, serial),
    deepEqual,
  );
  const unmatched = useAppSelector(
    state => (next ? selectUnmatched(state, serial, next) : []),
    deepEqual,
  );
  const isOffline = useAppSelector(
    state => devices.one(state, serial) && !state.presence[serial],
  );
  const syncedAt = useAppSelector(
    state => selectSummary(state, serial).lastSyncAt,
  );
  const {control, handleSubmit, setError} = useZodForm(SCHEMA, {
    at: fieldsOf(toWall(Date.now(), localZone())),
    initials: '',
  });
  const saving = useTask(
    'Replacing a logger',
    async (job, chosen: string, signed: {at: number; initials: string}) => {
      await app.services.storage.load(checks, chosen);
      const state = app.getState();
      if (replacements.of(state, serial).some(({from}) => from >= signed.at)) {
        return setError('at.time', {message: words.beforeLast});
      }
      if (selectHasOwnPast(state, chosen, signed.at)) {
        return words.hasOwnPast;
      }
      if (!(await replaceLogger(app, serial, chosen, signed))) {
        return strings.common.storage.notSaved;
      }
      say(words.done(chosen));
      if (!job.signal.aborted) {
        navigation.popTo('Tabs', {screen: 'Devices'});
        navigation.navigate('DeviceDetail', {serial: chosen});
      }
    },
  );
  const problem = saving.failed ? words.failed : saving.value;

  if (candidates.length === 0 && !saving.running) {
    return (
      <Page>
        <EmptyState
          icon="swap-horizontal"
          title={words.none}
          text={words.noneHint}>
          <Button
            title={strings.common.done}
            onPress={() => navigation.popTo('Tabs', {screen: 'Devices'})}
          />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page
      footer={
        <>
          {!!problem && <Banner tone="alarm" text={problem} />}
          <Button
            title={saving.running ? words.working : words.title}
            disabled={!next || saving.running}
            onPress={handleSubmit(signed => next && saving.start(next, signed))}
          />
        </>
      }>
      <Text>{words.text(serial)}</Text>
      {isOffline && (
        <Banner
          tone="warning"
          text={words.offline(
            syncedAt && formatDateTime(syncedAt, localZone()),
          )}
        />
      )}
      <SectionTitle>{words.next}</SectionTitle>
      <Card flush>
        <RadioList
          label={words.next}
          choices={candidates}
          value={next}
          onChange={setNext}
        />
      </Card>
      {unmatched.length > 0 && (
        <Banner tone="warning" text={words.unmatched(unmatched)} />
      )}
      <FormField
        as={DateField}
        control={control}
        name="at.date"
        label={words.date}
        max={dayText(Date.now(), localZone())}
      />
      <FormField
        as={TimeField}
        control={control}
        name="at.time"
        label={words.time}
        hint={words.timeHint}
      />
      <InitialsField control={control} />
    </Page>
  );
}

/** For a device that has a cold chain record. */
export function ReplaceLoggerRow({serial}: {serial: string}) {
  const navigation = useAppNavigation();
  return (
    useAppSelector(state => !!profiles.one(state, serial)) && (
      <Row
        opens
        icon="swap-horizontal"
        title={words.title}
        detail={words.row}
        onPress={() => navigation.navigate('ReplaceLogger', {serial})}
      />
    )
  );
}
