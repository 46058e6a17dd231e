import {VERDICT_TONES, worstVerdict} from 'analysis/coldChain';
import {
  Banner,
  Button,
  Card,
  Chips,
  EmptyState,
  Page,
  Text,
  useSnackbar,
} from 'components';
import {InitialsField, SIGNED} from 'components/signature';
import {devices} from 'devices';
import deepEqual from 'fast-deep-equal';
import {useApp, useAppNavigation, useAppSelector, useZodForm} from 'hooks';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {RootState} from 'runtime/context';
import type {ScreenProps} from 'runtime/routes';
import {strings} from 'strings';
import {formatClock} from 'tools/format';
import {localZone} from 'tools/zone';
import type {Tone} from 'types';
import type {PreparedCheck} from './round';
import {CertificateBadge} from './parts/certificateRow';
import {CheckFindings} from './parts/checkFindings';
import {ReminderRow} from './parts/reminderRow';
import {selectRoundCheck} from './reminders';
import {selectCheckedSerials, selectRecentInitials} from './selectors';
import {summaries} from './state';
import {useRound} from './useRound';

const words = strings.coldChain.today;
const GRAVEST_FIRST: (Tone | undefined)[] = [
  'alarm',
  'warning',
  undefined,
  'good',
];

/** Undefined until the unit has been read. */
function selectTone(
  state: RootState,
  serial: string,
  check: PreparedCheck | null | undefined,
) {
  if (
    summaries.one(state, serial)?.probes.some(({unreviewed}) => unreviewed > 0)
  ) {
    return 'alarm';
  }
  const verdict = worstVerdict(
    check?.drafts?.map(draft => draft.verdict) ?? [],
  );
  return check === undefined
    ? undefined
    : verdict === 'noData'
      ? 'warning'
      : VERDICT_TONES[verdict];
}

interface UnitProps {
  serial: string;
  tone: Tone | undefined;
  check: PreparedCheck | null | undefined;
  onRetry(): void;
}

function UnitCard({tone, ...findings}: UnitProps) {
  const {serial} = findings;
  const navigation = useAppNavigation();
  const name =
    useAppSelector(state => devices.one(state, serial)?.name) ?? serial;
  const done = useAppSelector(state => {
    const check = selectRoundCheck(state, serial, Date.now());
    return (
      check && words.signed(formatClock(check.at, localZone()), check.initials)
    );
  });
  const standsOut = tone === 'alarm' || tone === 'warning';
  return (
    <Card title={name} tone={standsOut ? tone : undefined}>
      <CheckFindings {...findings} />
      <CertificateBadge serial={serial} />
      {done && (
        <Text variant="detail" tone="muted">
          {done}
        </Text>
      )}
      {standsOut && (
        <Button
          kind="text"
          title={words.open(name)}
          onPress={() => navigation.navigate('ColdChain', {serial})}
        />
      )}
    </Card>
  );
}

/** The round: every watched unit on one screen, signed at once. */
export function TodaysCheckScreen({navigation}: ScreenProps<'TodaysCheck'>) {
  const app = useApp();
  const say = useSnackbar();
  const [serials] = useState(() => selectCheckedSerials(app.getState()));
  const [colleagues] = useState(() =>
    selectRecentInitials(app.getState()).sort(),
  );
  const {control, handleSubmit, setValue} = useZodForm(SIGNED, {initials: ''});
  const initials = useWatch({control, name: 'initials'});
  const round = useRound(serials, units => {
    say(words.saved(units));
    navigation.goBack();
  });
  const units = useAppSelector(
    state =>
      round.left
        .map(serial => ({
          serial,
          name: devices.one(state, serial)?.name ?? serial,
          tone: selectTone(state, serial, round.shown.get(serial)),
        }))
        .sort(
          (a, b) =>
            GRAVEST_FIRST.indexOf(a.tone) - GRAVEST_FIRST.indexOf(b.tone) ||
            (a.name < b.name ? -1 : 1),
        ),
    deepEqual,
  );
  if (serials.length === 0) {
    return (
      <Page>
        <EmptyState
          icon="snowflake-off"
          tone="muted"
          title={words.emptyTitle}
          text={words.emptyText}
        />
      </Page>
    );
  }
  return (
    <Page
      footer={
        <Button
          title={words.sign}
          disabled={!round.canSign}
          busy={round.signing.running}
          onPress={() =>
            handleSubmit(signed => round.signing.start(signed.initials))()
          }
        />
      }>
      {round.hasChanged && (
        <Banner tone="warning" text={strings.coldChain.check.changed} />
      )}
      {round.hasFailed && (
        <Banner tone="warning" text={strings.coldChain.check.failed} />
      )}
      {units.map(({serial, tone}) => (
        <UnitCard
          key={serial}
          {...{serial, tone}}
          check={round.shown.get(serial)}
          onRetry={() => round.prepare(serial)}
        />
      ))}
      <Card title={words.colleagues}>
        {colleagues.length > 0 && (
          <Chips
            label={words.colleagues}
            choices={colleagues.map(value => ({value, title: value}))}
            value={initials}
            onChange={chosen =>
              setValue('initials', chosen, {shouldValidate: true})
            }
          />
        )}
        <InitialsField control={control} />
      </Card>
      <Card flush>
        <ReminderRow />
      </Card>
    </Page>
  );
}
