import {Banner, Button, Card, Confirm, Page, Text, Waiting} from 'components';
import {devices, noteAnswer, reach} from 'devices';
import {useApp, useAppSelector, useJob} from 'hooks';
import type {ScreenProps} from 'runtime/routes';
import {fetchCatalog} from 'protocol/catalog';
import {useCallback, useEffect, useState} from 'react';
import {strings} from 'strings';
import type {JobOptions} from 'tools/steps';
import {batteryBlock, offerFor} from './rules';
import {StageList} from './stageList';
import {isRunning, selectOtaJob, type OtaJob} from './state';
import {canCancel} from './service';
import {VersionCard} from './versionCard';
import {describeFailure} from './wording';

const words = strings.firmware;

const STANDINGS = {
  update: {tone: 'info', text: words.available},
  upToDate: {tone: 'good', text: words.upToDate},
  unknownVersion: undefined,
  notListed: undefined,
} as const;

const hasBegun = (job: OtaJob) =>
  job.state !== 'failed' || job.during !== 'syncing';

export function FirmwareScreen({navigation, route}: ScreenProps<'Firmware'>) {
  const {serial} = route.params;
  const app = useApp();
  const device = useAppSelector(state => devices.one(state, serial));
  const lowPower = useAppSelector(state => {
    const status = state.statuses[serial];
    return status && batteryBlock(status);
  });
  const job = useAppSelector(state => selectOtaJob(state, serial));
  const [isWarning, setWarning] = useState(false);
  const catalog = useJob(
    useCallback(
      ({signal}: JobOptions) => {
        void reach(app, serial, {signal}).then(
          reply => reply.ok && noteAnswer(app, reply.value),
        );
        return fetchCatalog(app.platform, signal);
      },
      [app, serial],
    ),
  );
  useEffect(() => app.services.firmware.onScreen(serial), [app, serial]);
  if (!device) {
    return null;
  }

  const running = isRunning(job);
  const listed = catalog.running ? undefined : catalog.value;
  const offer = listed?.ok ? offerFor(device, listed.value) : undefined;
  const latest = offer?.kind === 'notListed' ? undefined : offer?.latest;
  const release = offer?.kind === 'update' ? offer.latest : undefined;
  const failure = job?.state === 'failed' ? job.failure : undefined;
  const isBlocked = !!release && !!lowPower && !running;

  let footer;
  if (canCancel(job)) {
    footer = (
      <Button
        kind="tonal"
        title={strings.common.cancel}
        onPress={() => app.services.firmware.dismiss(serial)}
      />
    );
  } else if (job?.state === 'done') {
    footer = <Button title={strings.common.done} onPress={navigation.goBack} />;
  } else if (release && !running) {
    footer = (
      <Button
        title={failure ? strings.common.retry : words.update}
        disabled={isBlocked}
        onPress={() => {
          if (failure) {
            // The fault may have been the catalog's.
            catalog.rerun();
          }
          setWarning(true);
        }}
      />
    );
  }

  return (
    <Page footer={footer}>
      {running && <Banner tone="info" icon="power-plug" text={words.warning} />}
      {job?.state === 'done' && (
        <Banner
          tone="good"
          title={words.done}
          text={words.doneBody(device.firmwareVersion)}
        />
      )}
      {failure && !(isBlocked && failure.reason === lowPower) && (
        <Banner tone="alarm" {...describeFailure(failure)}>
          {failure.reason === 'notSynced' && release && (
            <Button
              kind="text"
              title={words.withoutSync}
              onPress={() =>
                app.services.firmware.start(serial, release, {sync: false})
              }
            />
          )}
        </Banner>
      )}
      {isBlocked && <Banner tone="warning" {...words.failures[lowPower]} />}
      <VersionCard
        deviceName={device.name}
        current={device.firmwareVersion}
        latest={latest?.version ?? job?.targetVersion}
        standing={
          running
            ? {tone: 'info', text: words.updating}
            : failure && failure.reason !== 'appClosed'
              ? {tone: 'alarm', text: words.failed}
              : offer && STANDINGS[offer.kind]
        }
      />
      {job && hasBegun(job) && <StageList job={job} />}
      {!running && catalog.running && <Waiting text={words.checking} />}
      {!running && listed?.ok === false && (
        <Banner
          tone="warning"
          title={words.cantCheck}
          text={
            listed.failure === 'noCatalog'
              ? words.noCatalog
              : words.needsInternet
          }>
          {listed.failure !== 'noCatalog' && (
            <Button
              kind="text"
              title={strings.common.retry}
              onPress={catalog.rerun}
            />
          )}
        </Banner>
      )}
      {offer?.kind === 'notListed' && (
        <Banner tone="info" text={words.notListed(device.model)} />
      )}
      {offer?.kind === 'unknownVersion' && (
        <Banner tone="warning" text={words.unknownVersion} />
      )}
      {!!latest?.notes && (
        <Card title={words.notes(latest.version)}>
          <Text selectable>{latest.notes}</Text>
        </Card>
      )}
      {isWarning && release && (
        <Confirm
          title={words.question(release.version)}
          body={`${words.warning}. ${words.whatHappens}`}
          confirm={words.start}
          onConfirm={() => app.services.firmware.start(serial, release)}
          onClose={() => setWarning(false)}
        />
      )}
    </Page>
  );
}
