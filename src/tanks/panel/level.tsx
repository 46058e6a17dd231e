import {useFocusEffect} from '@react-navigation/native';
import type {Contents} from 'analysis/tanks';
import {Badge, Banner, Fact, Stack, Text} from 'components';
import {useApp, useDisplay} from 'hooks';
import {strings} from 'strings';
import {formatDate, formatDateTime} from 'tools/format';
import {DAY} from 'tools/time';
import {localZone} from 'tools/zone';
import type {Tone} from 'types';
import {TankPicture} from '../drawing/tankPicture';
import {WARN_BEFORE_FULL} from '../filling';
import type {TankNow} from '../selectors';
import type {LiveFilling, TankSettings} from '../state';
import {outlookText, unitOf, usedText} from '../wording';

const words = strings.tanks.panel;

interface Props {
  tank: TankNow;
  contents: Contents;
  settings: TankSettings;
  tone: Tone;
}

const dateOf = (time: number) => formatDate(time, localZone());
const isWithinAYear = (time: number | null): time is number =>
  time !== null && time < Date.now() + 365 * DAY;

/** Keeps the screen on for as long as it shows. */
function Filling({filling, unit}: {filling: LiveFilling; unit: string}) {
  useFocusEffect(useApp().platform.feedback.keepAwake);
  const {rounded, toShown} = useDisplay(unit);
  const {perHour, fullAt} = filling;
  const {rate, aMinute, anHour, nearlyFull, stop} = strings.tanks.filling;
  return (
    <>
      {fullAt !== null && fullAt - Date.now() <= WARN_BEFORE_FULL && (
        <Banner tone="warning" title={nearlyFull} text={stop} />
      )}
      <Fact
        name={rate}
        value={
          toShown(perHour) >= 60
            ? aMinute(rounded(perHour / 60))
            : anHour(rounded(perHour))
        }
      />
    </>
  );
}

function Estimates({tank, contents, settings}: Props) {
  const {daysLeft, perDay, lowAt, orderBy, fitsAt} = tank;
  const {truckLitres} = settings;
  const {roomLitres} = contents;
  const display = useDisplay(unitOf(contents));
  return (
    <>
      {perDay.ok && daysLeft.ok && (
        <Fact
          name={words.use}
          value={words.perDay(usedText(perDay.value, display))}
        />
      )}
      {isWithinAYear(lowAt) && (
        <Fact name={words.lowOn} value={words.around(dateOf(lowAt))} />
      )}
      {isWithinAYear(orderBy) && (
        <Fact
          name={words.order}
          value={orderBy > Date.now() ? words.by(dateOf(orderBy)) : words.now}
        />
      )}
      {truckLitres !== undefined && roomLitres !== null && (
        <Fact
          name={words.loadFits(display.rounded(truckLitres))}
          value={
            roomLitres >= truckLitres
              ? words.now
              : isWithinAYear(fitsAt)
                ? words.from(dateOf(fitsAt))
                : words.notYet
          }
        />
      )}
    </>
  );
}

/** The one level figure, how long it lasts, and the tank drawn at it. */
export function Level({
  isCalibrated,
  ...props
}: Props & {isCalibrated: boolean}) {
  const {tank, contents, settings, tone} = props;
  const {asOf, daysLeft, hoursLeft, filling, unsteady} = tank;
  const {amount, percent, roomLitres} = contents;
  const unit = unitOf(contents);
  const {rounded} = useDisplay(unit);
  const outlook = outlookText(tank);
  const note = daysLeft.ok
    ? hoursLeft !== null && words.pumped
    : !unsteady &&
      words.noDaysLeft(strings.tankFindings.missing[daysLeft.failure]);
  return (
    <>
      {asOf !== null && (
        <Badge
          tone="muted"
          icon="history"
          text={words.asOf(formatDateTime(asOf, localZone()))}
        />
      )}
      <Stack accessible gap="none">
        <Text variant="value" centered>
          {rounded(amount)}
        </Text>
        {isCalibrated && (
          <Text variant="detail" tone="muted" centered>
            {strings.charts.calibrated}
          </Text>
        )}
        {outlook && (
          <Text variant="title" tone={tone} centered>
            {outlook}
          </Text>
        )}
        {note && !filling && (
          <Text variant="detail" tone="muted" centered>
            {note}
          </Text>
        )}
      </Stack>
      {percent !== null && (
        <TankPicture settings={settings} percent={percent} tone={tone} />
      )}
      <Stack gap="s">
        {filling && <Filling filling={filling} unit={unit} />}
        {roomLitres !== null && (
          <Fact name={words.room} value={rounded(roomLitres)} />
        )}
        {!filling && <Estimates {...props} />}
      </Stack>
    </>
  );
}
