/** The setup form's text, and how it is read. The tank's own rules are `parseTankSetup`'s. */
import {
  capacityOf,
  DEFAULT_QUIET_HOURS,
  parseTankSetup,
  SHAPE_DIMENSIONS,
  SHAPES,
  type AmountUnit,
  type Dimension,
  type SetupErrors,
  type Shape,
  type TankSetup,
} from 'analysis/tanks';
import {strings} from 'strings';
import {fail, ok} from 'tools/result';
import {parseTyped, typedText} from 'tools/typed';
import type {Result} from 'types';
import {SIDES, type Side} from 'analysis/episodes';
import {isLength} from '../selectors';
import {DEFAULT_SETTINGS, type Levels, type TankSettings} from '../state';

const words = strings.tanks.setup.problems;

/** A capacity that is left empty makes a tank of unknown size. */
export type Kind = Exclude<TankSetup['shape'], 'none'>;

/** Named as in `SetupErrors`. Levels have a field for each unit, so 20% never becomes 20 L. */
export type FieldName =
  | `dims.${Dimension}`
  | `quietHours.${'from' | 'to'}`
  | `${Side}.${AmountUnit}`
  | 'capacityLitres'
  | 'outletCm'
  | 'sensorToBottomCm';

export interface TankForm {
  shape: Kind;
  /** What a length reading means. Nothing is assumed, as a wrong guess turns full into empty. */
  measures: 'depth' | 'distance' | undefined;
  text: Partial<Record<FieldName, string>>;
  table: {levelCm: string; litres: string}[];
}

export const EMPTY_ROW = {levelCm: '', litres: ''};

export const isSolid = (kind: Kind): kind is Shape => kind in SHAPE_DIMENSIONS;
export const isMeasured = (kind: Kind) => kind === 'table' || isSolid(kind);

/** A length needs the tank's measurements; % and litres can do without. */
export const kindsFor = (unit: string | undefined): Kind[] =>
  unit && isLength(unit)
    ? [...SHAPES, 'table']
    : [...SHAPES, 'table', 'capacity'];

const textOf = (value: number | null | undefined) =>
  typeof value === 'number' ? typedText(value) : '';

export function formOf(
  saved: TankSettings | undefined,
  unit: string | undefined,
): TankForm {
  const {setup, levels} = saved ?? DEFAULT_SETTINGS;
  const {from, to} = setup.quietHours ?? DEFAULT_QUIET_HOURS;
  const measured = 'dims' in setup || 'table' in setup ? setup : undefined;
  const dims = Object.entries('dims' in setup ? setup.dims : {});
  const fallback = kindsFor(unit).includes('capacity') ? 'capacity' : SHAPES[0];
  return {
    shape: kindsFor(unit).find(kind => kind === setup.shape) ?? fallback,
    measures: measured && (measured.sensorToBottomCm ? 'distance' : 'depth'),
    text: {
      ...Object.fromEntries(
        dims.map(([key, cm]) => [`dims.${key}`, textOf(Number(cm))]),
      ),
      capacityLitres:
        setup.shape === 'capacity' ? textOf(setup.capacityLitres) : '',
      outletCm: textOf(measured?.outletCm),
      sensorToBottomCm: textOf(measured?.sensorToBottomCm),
      'quietHours.from': from,
      'quietHours.to': to,
      [`low.${levels.unit}`]: textOf(levels.low),
      [`high.${levels.unit}`]: textOf(levels.high),
    },
    table:
      setup.shape === 'table'
        ? setup.table.map(({levelCm, litres}) => ({
            levelCm: textOf(levelCm),
            litres: textOf(litres),
          }))
        : [EMPTY_ROW, EMPTY_ROW, EMPTY_ROW],
  };
}

/** Empty rows are passed over; `place` is where the row stands in the form. */
const filledRows = ({table}: TankForm) =>
  table
    .map((row, place) => ({...row, place}))
    .filter(({levelCm, litres}) => (levelCm + litres).trim() !== '');

const isUnsized = ({shape, text}: TankForm) =>
  shape === 'capacity' && !text.capacityLitres?.trim();

const sizeOf = (form: TankForm) => ({
  shape: isUnsized(form) ? 'none' : form.shape,
  dims: Object.fromEntries(
    (isSolid(form.shape) ? SHAPE_DIMENSIONS[form.shape] : []).map(key => [
      key,
      form.text[`dims.${key}`] ?? '',
    ]),
  ),
  table: filledRows(form),
  capacityLitres: form.text.capacityLitres ?? '',
});

/** The tank alone, as soon as its size is complete. */
export function tankOf(form: TankForm): TankSetup | undefined {
  const parsed = parseTankSetup(sizeOf(form));
  return parsed.ok ? parsed.value : undefined;
}

export const capacityIn = (form: TankForm) => {
  const tank = tankOf(form);
  return tank ? capacityOf(tank) : null;
};

export const levelUnitOf = (form: TankForm, unit?: string): AmountUnit =>
  isUnsized(form) && unit !== undefined && unit !== '%' ? 'L' : '%';

export const asksMeaning = ({shape}: TankForm, unit?: string) =>
  isMeasured(shape) && (unit === undefined || isLength(unit));

export function readSetup(
  form: TankForm,
  unit: string | undefined,
): Result<TankSetup, SetupErrors> {
  const {text} = form;
  const measures = asksMeaning(form, unit) ? form.measures : 'depth';
  const parsed = parseTankSetup({
    ...sizeOf(form),
    outletCm: text.outletCm,
    sensorToBottomCm: measures === 'distance' ? text.sensorToBottomCm : '',
    quietHours: {from: text['quietHours.from'], to: text['quietHours.to']},
  });
  const errors: SetupErrors = {};
  const rows = filledRows(form);
  for (const [path, error] of Object.entries(parsed.ok ? {} : parsed.failure)) {
    errors[path.replace(/\d+/, row => `${rows[Number(row)].place}`)] = error;
  }
  if (!measures) {
    errors.measures = words.needsMeaning;
  } else if (measures === 'distance' && !text.sensorToBottomCm?.trim()) {
    errors.sensorToBottomCm = strings.tankFindings.problems.needsNumber;
  }
  return Object.keys(errors).length > 0 ? fail(errors) : parsed;
}

function readLevels(
  {text}: TankForm,
  unit: AmountUnit,
): Result<Levels, SetupErrors> {
  const errors: SetupErrors = {};
  const [low, high] = SIDES.map(side => {
    const typed = text[`${side}.${unit}`]?.trim();
    const value = typed ? (parseTyped(typed) ?? NaN) : null;
    if (value !== null && !(value > 0 && (unit === 'L' || value < 100))) {
      errors[`${side}.${unit}`] = words.level[unit];
    }
    return value;
  });
  if (low !== null && high !== null && high <= low) {
    errors[`high.${unit}`] ??= words.highNotAbove;
  }
  return Object.keys(errors).length > 0 ? fail(errors) : ok({unit, low, high});
}

export function readForm(
  form: TankForm,
  unit: string | undefined,
): Result<TankSettings, SetupErrors> {
  const setup = readSetup(form, unit);
  const levels = readLevels(form, levelUnitOf(form, unit));
  return setup.ok && levels.ok
    ? ok({setup: setup.value, levels: levels.value})
    : fail({
        ...(!setup.ok && setup.failure),
        ...(!levels.ok && levels.failure),
      });
}
