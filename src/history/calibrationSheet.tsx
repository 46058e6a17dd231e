import type {Point} from 'analysis/series';
import {
  Banner,
  Button,
  Fact,
  NumberField,
  Sheet,
  Stack,
  useSnackbar,
  Waiting,
} from 'components';
import {useApp, useAppSelector, useJob, useNow} from 'hooks';
import {selectRawReadings} from './readings';
import {useDisplay} from 'hooks/useDisplay';
import {useCallback, useState} from 'react';
import {strings} from 'strings';
import {formatClock, formatDateTime} from 'tools/format';
import {HOUR, MINUTE} from 'tools/time';
import {parseTyped} from 'tools/typed';
import {localZone} from 'tools/zone';
import {addCalibration} from './choices';
import {offsetText} from './offsetText';
import {readSeries} from './read';
import {selectCalibrations, selectSeries} from './selectors';

const words = strings.history.calibration;

/** A reading older than this says little about what the reference shows now. */
const FRESH_MS = HOUR;

/** The sensor's latest raw reading if it is fresh: the live one, or else the log's last. */
function useRawReading(serial: string, key: string) {
  const app = useApp();
  const now = useNow(MINUTE);
  const value = useAppSelector(
    state =>
      selectRawReadings(state, serial).find(one => one.key === key)?.value,
  );
  const time = useAppSelector(state => state.statuses[serial]?.readingAt);
  const logged = useJob(
    useCallback(
      () =>
        readSeries(
          app,
          serial,
          key,
          {start: Date.now(), end: Date.now() + MINUTE},
          {raw: true},
        ),
      [app, serial, key],
    ),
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
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);

  const typed = parseTyped(text);
  const reference = typed === undefined ? undefined : display.fromShown(typed);
  const current = calibrations[calibrations.length - 1];
  const needsUnit = series?.kind === 'temperature' && series.unit === null;
  const zone = localZone();

  const apply = (reading: Point, value: number) => {
    addCalibration(app, serial, seriesKey, reading, value);
    say(words.saved(offsetText(value - reading.value, display)));
    onClose();
  };
  const save = () =>
    raw && reference !== undefined ? apply(raw, reference) : setTried(true);

  return (
    <Sheet
      title={words.title(series?.label ?? seriesKey)}
      holdsInput={text !== ''}
      onClose={onClose}>
      {loading && <Waiting />}
      {!loading && (needsUnit || !raw) && (
        <Banner tone="info" text={needsUnit ? words.noUnit : words.noReading} />
      )}
      {raw && !needsUnit && (
        <>
          <Fact
            name={words.sensorReads(formatClock(raw.time, zone))}
            value={display.text(raw.value)}
          />
          <NumberField
            signed
            label={words.reference}
            suffix={display.unit}
            value={text}
            onChangeText={setText}
            onSubmitEditing={save}
            error={
              tried && reference === undefined
                ? strings.common.notANumber
                : undefined
            }
            hint={
              reference === undefined
                ? words.hint
                : words.preview(offsetText(reference - raw.value, display))
            }
          />
          <Button title={words.save} onPress={save} />
        </>
      )}
      {current && (
        <Stack gap="s">
          {[...calibrations].reverse().map(one => (
            <Fact
              key={`${one.madeAt} ${one.offset}`}
              name={(one === current ? words.current : words.earlier)(
                formatDateTime(one.from, zone),
              )}
              value={offsetText(one.offset, display)}
            />
          ))}
        </Stack>
      )}
      {!!current?.offset && (
        <Button
          kind="text"
          title={words.remove}
          onPress={() => apply({time: raw?.time ?? Date.now(), value: 0}, 0)}
        />
      )}
    </Sheet>
  );
}
