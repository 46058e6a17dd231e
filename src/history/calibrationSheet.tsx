import type {Point} from 'analysis/series';
import {
  Banner,
  Button,
  Line,
  Sheet,
  Stack,
  Text,
  useSnackbar,
  Waiting,
} from 'components';
import {WithdrawalForm} from 'components/signature';
import {useApp, useAppSelector, useDisplay, useJob, useNow} from 'hooks';
import {useCallback, useState} from 'react';
import {strings} from 'strings';
import {formatClock, formatDateTime} from 'tools/format';
import {HOUR, MINUTE} from 'tools/time';
import {localZone} from 'tools/zone';
import {OffsetForm} from './calibrationForms';
import {addCalibration, withdrawCalibration} from './choices';
import {offsetText} from './offsetText';
import {readOwnSeries} from './read';
import {selectRawReadings} from './readings';
import {
  selectCalibrations,
  selectDeviceTime,
  selectSeries,
  selectWithdrawnCalibrations,
} from './selectors';
import type {SavedCalibration} from './state';

const words = strings.history.calibration;

/** A reading older than this says little about what the reference shows now. */
const FRESH_MS = HOUR;

/** The sensor's latest raw reading if it is fresh: the live one, or else the log's last. */
function useRawReading(serial: string, key: string) {
  const app = useApp();
  const phoneTime = useNow(MINUTE);
  const now = useAppSelector(state =>
    selectDeviceTime(state, serial, phoneTime),
  );
  const value = useAppSelector(
    state =>
      selectRawReadings(state, serial).find(one => one.key === key)?.value,
  );
  const time = useAppSelector(state => state.statuses[serial]?.readingAt);
  const logged = useJob(
    useCallback(() => {
      const start = selectDeviceTime(app.getState(), serial, Date.now());
      const period = {start, end: start + MINUTE};
      return readOwnSeries(app, serial, key, period, {raw: true});
    }, [app, serial, key]),
  );
  const last = (logged.value?.times.length ?? 0) - 1;
  const raw = [
    {time, value},
    {time: logged.value?.times[last], value: logged.value?.values[last]},
  ].find(
    (one): one is Point =>
      typeof one.value === 'number' && now - (one.time ?? 0) <= FRESH_MS,
  );
  return {raw, loading: !raw && logged.running};
}

interface Props {
  serial: string;
  seriesKey: string;
  onClose(): void;
}

/** Sets a series' offset from what a reference instrument reads, and lists the earlier ones. */
export function CalibrationSheet({serial, seriesKey, onClose}: Props) {
  const app = useApp();
  const say = useSnackbar();
  const series = useAppSelector(state =>
    selectSeries(state, serial, seriesKey),
  );
  const calibrations = useAppSelector(state =>
    selectCalibrations(state, serial, seriesKey),
  );
  const display = useDisplay(series?.unit ?? null);
  const {raw, loading} = useRawReading(serial, seriesKey);
  const withdrawn = useAppSelector(state =>
    selectWithdrawnCalibrations(state, serial, seriesKey),
  );
  const [isDirty, setIsDirty] = useState(false);
  const [withdrawing, setWithdrawing] = useState<SavedCalibration>();

  const current: SavedCalibration | undefined =
    calibrations[calibrations.length - 1];
  const lastInitials = current?.initials ?? '';
  const needsUnit = series?.kind === 'temperature' && series.unit === null;
  const zone = localZone();
  const title = words.title(series?.label ?? seriesKey);

  function apply(reading: Point, value: number, initials: string) {
    addCalibration(app, serial, seriesKey, reading, value, initials);
    say(words.saved(offsetText(value - reading.value, display)));
    onClose();
  }

  if (withdrawing) {
    return (
      <Sheet holdsInput title={title} onClose={onClose}>
        <WithdrawalForm
          text={words.withdrawText(offsetText(withdrawing.offset, display))}
          confirm={words.withdrawConfirm}
          lastInitials={lastInitials}
          onCancel={() => setWithdrawing(undefined)}
          onSave={signed => {
            withdrawCalibration(app, serial, withdrawing, signed);
            say(words.withdrawn);
            onClose();
          }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} holdsInput={isDirty} onClose={onClose}>
      {loading && <Waiting />}
      {!loading && (needsUnit || !raw) && (
        <Banner tone="info" text={needsUnit ? words.noUnit : words.noReading} />
      )}
      {raw && !needsUnit && (
        <OffsetForm
          raw={raw}
          rawName={words.sensorReads(formatClock(raw.time, zone))}
          kind={series?.kind ?? 'other'}
          display={display}
          lastInitials={lastInitials}
          onDirty={setIsDirty}
          onSave={(reference, initials) => apply(raw, reference, initials)}
          onStop={
            current?.offset
              ? initials => apply(raw, raw.value, initials)
              : undefined
          }
        />
      )}
      {[...calibrations].reverse().map(one => (
        <Line key={one.madeAt}>
          <Stack fill gap="none">
            <Text>{offsetText(one.offset, display)}</Text>
            <Text variant="detail" tone="muted">
              {[
                (one === current ? words.current : words.earlier)(
                  formatDateTime(one.from, zone),
                ),
                one.initials,
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Stack>
          <Button
            kind="text"
            title={words.withdraw}
            label={words.withdrawLabel(offsetText(one.offset, display))}
            onPress={() => setWithdrawing(one)}
          />
        </Line>
      ))}
      {[...withdrawn].reverse().map(({calibration, at, initials, reason}) => (
        <Text key={`${calibration.madeAt} ${at}`} variant="detail" tone="muted">
          {words.withdrawal(
            offsetText(calibration.offset, display),
            formatDateTime(at, zone),
            initials,
            reason,
          )}
        </Text>
      ))}
    </Sheet>
  );
}
