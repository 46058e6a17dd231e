/** The setup form's fields, and which of them apply. */
import {displayOf, type Units} from 'analysis/display';
import type {Side} from 'analysis/episodes';
import {
  type AmountUnit,
  DEFAULT_QUIET_HOURS,
  type Dimension,
  geometryOf,
  type Shape,
  SHAPE_DIMENSIONS,
  SHAPES,
  type TankSetup,
} from 'analysis/tanks';
import type {Gallon} from 'analysis/units';
import {typedText} from 'tools/typed';
import {isLength} from '../selectors';
import {DEFAULT_SETTINGS, type TankSettings} from '../state';
import {fieldText} from '../typed';

/** A label whose capacity is left empty makes a tank of unknown size. */
export type Kind = Exclude<TankSetup['shape'], 'none'>;
export const KINDS: Kind[] = ['capacity', ...SHAPES, 'table'];

/** Fields are named as in a stored setup, and hold text in the person's units. */
export interface TankForm {
  shape: Kind;
  /** What a length reading means. Nothing is assumed, as a wrong guess turns full into empty. */
  measures: 'depth' | 'distance' | null;
  gallon: Gallon | null;
  dims: Record<Dimension, string>;
  table: {levelCm: string; litres: string}[];
  capacityLitres: string;
  heightCm: string;
  count: string;
  outletCm: string;
  sensorToBottomCm: string;
  quietHours: {from: string; to: string};
  levelUnit: AmountUnit | null;
  /** Each unit has its own fields, so 20% never becomes 20 L. */
  percent: Record<Side, string>;
  volume: Record<Side, string>;
  truckLitres: string;
  leadDays: string;
}

export interface FormContext {
  saved: TankSettings;
  gallon?: Gallon;
  units: Units;
  /** The unit of the reading that tells the level: with the tank's height known, and without. */
  measuredUnit: string | undefined;
  plainUnit: string | undefined;
}

export const EMPTY_ROW = {levelCm: '', litres: ''};
export const LEVEL_FIELDS = {'%': 'percent', L: 'volume'} as const;

export const isSolid = (kind: Kind): kind is Shape => kind in SHAPE_DIMENSIONS;
export const hasHeight = ({shape, heightCm}: TankForm) =>
  shape !== 'capacity' || heightCm.trim() !== '';

/** The fields of every kind of setup. */
export const fieldsOf = (
  setup: TankSetup,
): Partial<
  Record<
    'capacityLitres' | 'heightCm' | 'count' | 'outletCm' | 'sensorToBottomCm',
    number
  > & {
    dims: Partial<Record<string, number>>;
    table: {levelCm: number; litres: number}[];
  }
> & {shape: string} => setup;

export function formOf({saved, units, gallon}: FormContext): TankForm {
  const {setup, levels} = saved;
  const [length, volume, percent] = ['cm', 'L', '%'].map(
    unit => (value?: number | null) => fieldText(value, displayOf(unit, units)),
  );
  const was = fieldsOf(setup);
  const isSized = setup.shape !== 'none';
  const inPercent = levels.unit === '%' ? levels : DEFAULT_SETTINGS.levels;
  const inLitres = levels.unit === 'L' ? levels : undefined;
  return {
    shape: isSized ? setup.shape : 'capacity',
    measures: geometryOf(setup)
      ? was.sensorToBottomCm
        ? 'distance'
        : 'depth'
      : null,
    gallon: gallon ?? null,
    dims: Object.fromEntries(
      Object.values(SHAPE_DIMENSIONS)
        .flat()
        .map(key => [key, length(was.dims?.[key])]),
    ) as TankForm['dims'],
    table:
      setup.shape === 'table'
        ? setup.table.map(row => ({
            levelCm: length(row.levelCm),
            litres: volume(row.litres),
          }))
        : [EMPTY_ROW, EMPTY_ROW, EMPTY_ROW],
    capacityLitres: volume(was.capacityLitres),
    heightCm: length(was.heightCm),
    count: String(was.count ?? 1),
    outletCm: length(was.outletCm),
    sensorToBottomCm: length(was.sensorToBottomCm),
    quietHours: setup.quietHours ?? DEFAULT_QUIET_HOURS,
    levelUnit: isSized ? levels.unit : null,
    percent: {low: percent(inPercent.low), high: percent(inPercent.high)},
    volume: {low: volume(inLitres?.low), high: volume(inLitres?.high)},
    truckLitres: volume(saved.truckLitres),
    leadDays: saved.leadDays === undefined ? '' : typedText(saved.leadDays),
  };
}

export const isUnsized = (form: TankForm, {plainUnit = ''}: FormContext) =>
  form.shape === 'capacity' &&
  !isLength(plainUnit) &&
  (form.capacityLitres + form.heightCm).trim() === '';

/** Only a tank of known size has the choice, and a level in litres stays so when the size comes. */
export function levelUnitOf(form: TankForm, context: FormContext): AmountUnit {
  if (isUnsized(form, context)) {
    return (context.plainUnit ?? '%') === '%' ? '%' : 'L';
  }
  return (
    form.levelUnit ?? ((form.volume.low + form.volume.high).trim() ? 'L' : '%')
  );
}

export const asksMeaning = (
  form: TankForm,
  {measuredUnit, plainUnit = ''}: FormContext,
) =>
  (hasHeight(form) || isLength(plainUnit)) &&
  (measuredUnit === undefined || isLength(measuredUnit));
