/** From the setup form's text to stored settings. The tank's own rules are `tankSetupSchema`'s. */
import {type Display, displayOf} from 'analysis/display';
import {SIDES} from 'analysis/episodes';
import {
  capacityOf,
  contentsOf,
  DEFAULT_QUIET_HOURS,
  geometryOf,
  tankSetupSchema,
} from 'analysis/tanks';
import deepEqual from 'fast-deep-equal';
import {strings} from 'strings';
import {parseTyped} from 'tools/typed';
import {z} from 'zod';
import {isLength} from '../selectors';
import type {Levels, TankSettings} from '../state';
import {fieldText} from '../typed';
import {
  asksMeaning,
  fieldsOf,
  type FormContext,
  hasHeight,
  isUnsized,
  LEVEL_FIELDS,
  levelUnitOf,
  type TankForm,
} from './form';

const words = strings.tanks.setup.problems;
const {problems} = strings.tankFindings;
const LONGEST_LEAD_DAYS = 90;

/** Gives metric, nothing for an empty field, and NaN for what is no number. A field that was left alone keeps its saved value to the last digit. */
const readerOf = (display: Display) => (text: string, was?: number | null) => {
  if (!text.trim()) {
    return undefined;
  }
  return was && fieldText(was, display) === text
    ? was
    : (display.parse(text) ?? NaN);
};

/** All that the form says so far, with the first problem of each field by its path. */
export function readForm(form: TankForm, context: FormContext) {
  const {saved, units, plainUnit = ''} = context;
  const [lengths, volumes] = ['cm', 'L'].map(unit => displayOf(unit, units));
  const [length, volume] = [lengths, volumes].map(readerOf);
  const was = fieldsOf(saved.setup);
  const errors: Record<string, string> = {};

  const rows = form.table
    .map((row, place) => ({...row, place}))
    .filter(({levelCm, litres}) => (levelCm + litres).trim() !== '');
  const size = {
    shape: isUnsized(form, context) ? 'none' : form.shape,
    dims: Object.fromEntries(
      Object.entries(form.dims).map(([key, text]) => [
        key,
        length(text, was.dims?.[key]),
      ]),
    ),
    table: rows.map(row => ({
      levelCm: length(row.levelCm, was.table?.[row.place]?.levelCm),
      litres: volume(row.litres, was.table?.[row.place]?.litres),
    })),
    capacityLitres: volume(form.capacityLitres, was.capacityLitres),
    heightCm: length(form.heightCm, was.heightCm),
    count: form.count.trim() === '1' ? undefined : form.count,
  };
  /** The tank alone, as soon as its size is complete. */
  const tank = tankSetupSchema.safeParse(size).data;
  const measures = asksMeaning(form, context) ? form.measures : 'depth';
  const parsed = tankSetupSchema.safeParse({
    ...size,
    outletCm: hasHeight(form) ? length(form.outletCm, was.outletCm) : undefined,
    sensorToBottomCm:
      measures === 'distance'
        ? (length(form.sensorToBottomCm, was.sensorToBottomCm) ?? NaN)
        : undefined,
    quietHours:
      saved.setup.quietHours || !deepEqual(form.quietHours, DEFAULT_QUIET_HOURS)
        ? form.quietHours
        : undefined,
  });
  const height = lengths.exact((tank && geometryOf(tank)?.heightCm) ?? 0);
  for (const issue of parsed.error?.issues ?? []) {
    const path = issue.path
      .join('.')
      .replace(/\d+/, row => `${rows[Number(row)].place}`);
    const display = path.endsWith('Cm')
      ? lengths
      : /litres$/i.test(path)
        ? volumes
        : undefined;
    errors[path] ??=
      issue.code === 'too_big' && display
        ? problems.tooLarge(display.exact(Number(issue.maximum)))
        : issue.code === 'invalid_type' && display
          ? words.needsNumber[display.unit === 'in' ? 'inches' : 'plain']
          : path === 'outletCm' && issue.code === 'custom'
            ? words.outletTooHigh(height)
            : path === 'sensorToBottomCm' && issue.code === 'custom'
              ? words.sensorTooLow(height)
              : issue.message;
  }
  if (!measures) {
    errors.measures = words.needsMeaning;
  }
  if (!hasHeight(form) && isLength(plainUnit)) {
    errors.heightCm = words.needsHeight;
  }
  const setup = Object.keys(errors).length === 0 ? parsed.data : undefined;
  const capacity = tank ? capacityOf(tank) : null;

  function amountAt(path: string, litres: number | undefined, most = capacity) {
    if (litres !== undefined && !(litres > 0)) {
      errors[path] = words.level.L;
    } else if (litres && most !== null && litres >= most) {
      errors[path] = words.overCapacity(volumes.rounded(most));
    }
    return litres;
  }
  const unit = levelUnitOf(form, context);
  const [low = null, high = null] = SIDES.map(side => {
    if (unit === 'L') {
      return amountAt(
        `volume.${side}`,
        volume(form.volume[side], saved.levels[side]),
      );
    }
    const percent = readerOf(displayOf('%', units))(
      form.percent[side],
      saved.levels[side],
    );
    if (percent !== undefined && !(percent > 0 && percent < 100)) {
      errors[`percent.${side}`] = words.level['%'];
    }
    return percent;
  });
  if (low !== null && high !== null && high <= low) {
    errors[`${LEVEL_FIELDS[unit]}.high`] ??= words.highNotAbove;
  }
  const levels: Levels = {unit, low, high};

  const full = setup && capacity && contentsOf(setup, {value: 100, unit: '%'});
  const truckLitres = amountAt(
    'truckLitres',
    volume(form.truckLitres, saved.truckLitres),
    full && full.ok ? full.value.usable : capacity,
  );
  const leadDays = form.leadDays.trim()
    ? (parseTyped(form.leadDays) ?? NaN)
    : undefined;
  if (
    leadDays !== undefined &&
    !(leadDays >= 0 && leadDays <= LONGEST_LEAD_DAYS)
  ) {
    errors.leadDays = words.leadDays;
  }

  const settings: TankSettings | undefined =
    setup && Object.keys(errors).length === 0
      ? // Storage keeps no undefined fields, so this is equal to what will be read back.
        JSON.parse(
          JSON.stringify({
            setup,
            levels,
            gallon: form.gallon ?? undefined,
            truckLitres,
            leadDays,
          }),
        )
      : undefined;
  return {dims: size.dims, tank, capacity, setup, settings, errors};
}

export const schemaOf = (context: FormContext) =>
  z.custom<TankForm>().transform((form, {addIssue}) => {
    const {settings, errors} = readForm(form, context);
    for (const [path, message] of Object.entries(errors)) {
      addIssue({code: 'custom', path: path.split('.'), message});
    }
    return settings ?? z.NEVER;
  });
