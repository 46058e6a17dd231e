import type {Profile} from 'analysis/coldChain';
import {
  Banner,
  Button,
  Card,
  Chips,
  EmptyState,
  Page,
  ProgressBar,
  Row,
  SectionTitle,
  Sheet,
  Text,
} from 'components';
import {useApp, useAppSelector, useJob} from 'hooks';
import {LogGate, type OpenLog} from 'charts/logGate';
import {selectCalibrations, selectChoices} from 'history/selectors';
import type {ScreenProps} from 'runtime/routes';
import {useCallback, useMemo, useState} from 'react';
import {strings} from 'strings';
import {
  judgeLog,
  saveLogReport,
  selectKeyOfColumn,
  temperaturesOf,
  type Temperature,
} from './loneLog';
import {LogVerdict} from './parts/logVerdict';
import {describeProfile, nameOf, ProfileList} from './parts/profileList';
import {ReportAction} from './parts/reportAction';
import {RulesEditor} from './parts/rulesEditor';
import {selectProbesInUse} from './selectors';
import {useUnit} from './useColdChain';

const words = strings.coldChain.log;
const profileWords = strings.coldChain.profile;
const UNITS = ['°C', '°F'].map(value => ({value, title: value}));

function LogReport({open, columns}: {open: OpenLog; columns: Temperature[]}) {
  const app = useApp();
  const serial = open.file.deviceId;
  const shownUnit = useUnit();
  const [profile, setProfile] = useState<Profile | undefined>(
    () => selectProbesInUse(app.getState(), serial)[0]?.profile,
  );
  const [place, setPlace] = useState(() => {
    const state = app.getState();
    const watched = selectProbesInUse(state, serial)[0]?.key;
    return Math.max(
      0,
      columns.findIndex(
        one => selectKeyOfColumn(state, serial, one) === watched,
      ),
    );
  });
  const [answer, setAnswer] = useState<string>();
  const [editing, setEditing] = useState<'profile' | 'limits'>();
  const column = columns[place];
  const unit = column.unit ?? answer;
  const calibrations = useAppSelector(state =>
    selectCalibrations(state, serial, selectKeyOfColumn(state, serial, column)),
  );
  const {value, running, failed, progress, rerun} = useJob(
    useCallback(
      async job =>
        unit && profile
          ? judgeLog(open.log, column, {unit, profile, calibrations}, job)
          : undefined,
      [open.log, column, unit, profile, calibrations],
    ),
  );
  const judged = running ? undefined : value;
  const close = () => setEditing(undefined);
  const pick = (picked: Profile) => {
    setProfile(picked);
    close();
  };

  if (editing === 'limits') {
    return <RulesEditor profile={profile} onSave={pick} onCancel={close} />;
  }
  const profiles = (
    <ProfileList
      current={profile}
      onPick={pick}
      onCustom={() => setEditing('limits')}
    />
  );
  const choices = (
    <>
      {columns.length > 1 && (
        <Card title={words.column}>
          <Chips
            label={words.column}
            choices={columns.map(({name}, at) => ({value: at, title: name}))}
            value={place}
            onChange={next => {
              setPlace(next);
              setAnswer(undefined);
            }}
          />
        </Card>
      )}
      {column.unit === null && (
        <Card title={words.askUnit(column.name)}>
          {!answer && <Text tone="muted">{words.whyUnit}</Text>}
          <Chips
            label={words.unit}
            choices={UNITS}
            value={answer}
            onChange={setAnswer}
          />
        </Card>
      )}
      {!profile && <SectionTitle>{words.askProfile}</SectionTitle>}
      <Card flush>
        {profile ? (
          <Row
            opens
            icon="snowflake"
            title={nameOf(profile)}
            detail={describeProfile(profile, shownUnit)}
            onPress={() => setEditing('profile')}
          />
        ) : (
          profiles
        )}
      </Card>
    </>
  );
  return (
    <Page
      footer={
        judged && (
          <ReportAction make={job => saveLogReport(app, open, judged, job)} />
        )
      }>
      {running && <ProgressBar label={words.judging} fraction={progress} />}
      {failed && (
        <Banner tone="warning" text={words.failed}>
          <Button kind="text" title={strings.common.retry} onPress={rerun} />
        </Banner>
      )}
      {judged ? (
        <LogVerdict open={open} judged={judged}>
          {choices}
        </LogVerdict>
      ) : (
        choices
      )}
      {editing === 'profile' && (
        <Sheet flush title={profileWords.title} onClose={close}>
          {profiles}
        </Sheet>
      )}
    </Page>
  );
}

function Temperatures({open}: {open: OpenLog}) {
  const {log, file} = open;
  const corrections = useAppSelector(
    state => selectChoices(state, file.deviceId).corrections,
  );
  const columns = useMemo(
    () => temperaturesOf(log, corrections),
    [log, corrections],
  );
  return columns.length > 0 ? (
    <LogReport key={columns.length} open={open} columns={columns} />
  ) : (
    <Page>
      <EmptyState
        icon="thermometer-off"
        tone="muted"
        title={words.noTemperature}
        text={words.noTemperatureHelp}
      />
    </Page>
  );
}

export const LogReportScreen = ({route}: ScreenProps<'LogReport'>) => (
  <LogGate fileId={route.params.fileId}>
    {open => <Temperatures open={open} />}
  </LogGate>
);
