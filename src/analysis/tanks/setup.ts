import {z} from 'zod';
import {strings} from 'strings';
import {formatNumber} from 'tools/format';
import {fail, ok} from 'tools/result';
import {DAY, HOUR, sinceMidnight} from 'tools/time';
import {parseTyped} from 'tools/typed';
import type {Result} from 'types';
import {
  type Dimension,
  type Geometry,
  type Shape,
  SHAPE_DIMENSIONS,
  SHAPES,
  solidGeometry,
  tableGeometry,
} from './shapes';

const {problems} = strings.tankFindings;

const LONGEST_CM = 10_000;
const MOST_LITRES = 1e9;
const MOST_ROWS = 1000;
const MOST_LINKED = 100;
/** A sensor may hang a little below the brim. */
const LOWEST_SENSOR = 0.95;

/** Reads typed text, with a decimal point or comma. `2,500` could be either. */
function fromText(input: unknown, context: z.RefinementCtx): unknown {
  if (typeof input !== 'string') {
    return input ?? undefined;
  }
  const text = input.trim();
  if (/^[1-9]\d{0,2}([.,]\d{3})+$/.test(text)) {
    context.addIssue({code: 'custom', message: problems.ambiguousNumber});
  }
  return parseTyped(text) ?? (text || undefined);
}

const upTo = (most: number) =>
  z
    .number(problems.needsNumber)
    .max(most, problems.tooLarge(formatNumber(most)));
const positive = (most: number) => upTo(most).positive(problems.notPositive);
const fromZero = (most: number) => upTo(most).min(0, problems.negative);
const typed = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(fromText, schema);

const clockTime = z
  .string(problems.needsClockTime)
  .trim()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d$/, problems.needsClockTime);

export const DEFAULT_QUIET_HOURS = {from: '01:00', to: '05:00'};

/** When the quiet hours begin after midnight, and how long they last. */
export function quietSpan({from, to} = DEFAULT_QUIET_HOURS) {
  const [start, end] = [from, to].map(sinceMidnight);
  return {start, length: (end - start + DAY) % DAY};
}

const anyTank = {
  quietHours: z
    .object({from: clockTime, to: clockTime})
    .refine(
      hours => {
        const {length} = quietSpan(hours);
        return !(length < 2 * HOUR || length > 12 * HOUR);
      },
      {path: ['to'], error: problems.quietHoursLength},
    )
    .optional(),
};

const sizedTank = {
  ...anyTank,
  /** How many tanks of this size are linked, and so share one level. */
  count: typed(
    positive(MOST_LINKED).int(problems.notWhole).optional(),
  ).optional(),
  /** Water below the outlet cannot be drawn. */
  outletCm: typed(fromZero(LONGEST_CM).optional()).optional(),
  /** Given only where the device reports the distance down to the water. */
  sensorToBottomCm: typed(positive(2 * LONGEST_CM).optional()).optional(),
};

const dimension = typed(positive(LONGEST_CM));

function solid<Of extends Shape>(shape: Of) {
  const dims = Object.fromEntries(
    SHAPE_DIMENSIONS[shape].map(key => [key, dimension]),
  ) as Record<Dimension<Of>, typeof dimension>;
  return z.object({
    shape: z.literal(shape),
    dims: z.object(dims, problems.needsDimensions),
    ...sizedTank,
  });
}

const table = z
  .array(
    z.object({
      levelCm: typed(fromZero(LONGEST_CM)),
      litres: typed(fromZero(MOST_LITRES)),
    }),
    problems.tooFewRows,
  )
  .min(2, problems.tooFewRows)
  .max(MOST_ROWS, problems.tooManyRows(MOST_ROWS))
  .superRefine((rows, context) => {
    const rising = rows
      .map((row, index) => ({...row, index}))
      .sort((a, b) => a.levelCm - b.levelCm || a.index - b.index);
    rising.slice(1).forEach(({levelCm, litres, index}, below) => {
      const refuse = (field: string, message: string) =>
        context.addIssue({code: 'custom', path: [index, field], message});
      if (levelCm === rising[below].levelCm) {
        refuse('levelCm', problems.repeatedLevel);
      } else if (litres <= rising[below].litres) {
        refuse('litres', problems.litresNotRising);
      }
    });
  });

const byShape = z.discriminatedUnion(
  'shape',
  [
    solid('verticalCylinder'),
    solid('horizontalFlat'),
    solid('horizontalEllipsoidal'),
    solid('horizontalHemispherical'),
    solid('rectangular'),
    solid('coneBottom'),
    solid('sphere'),
    z.object({shape: z.literal('table'), table, ...sizedTank}),
    z.object({
      shape: z.literal('capacity'),
      /** Of one tank. */
      capacityLitres: typed(positive(MOST_LITRES)),
      /** The full level of an upright tank, which turns a length into litres. */
      heightCm: typed(positive(LONGEST_CM).optional()).optional(),
      ...sizedTank,
    }),
    z.object({shape: z.literal('none'), ...anyTank}),
  ],
  problems.unknownShape([...SHAPES, 'table', 'capacity'].join(', ')),
);

export type TankSetup = z.output<typeof byShape>;

export const NO_SETUP: TankSetup = {shape: 'none'};

function geometryOfOne(setup: TankSetup): Geometry | undefined {
  if (setup.shape === 'capacity' && setup.heightCm) {
    return tableGeometry([
      {levelCm: setup.heightCm, litres: setup.capacityLitres},
    ]);
  }
  if (setup.shape === 'table') {
    return tableGeometry(setup.table);
  }
  return 'dims' in setup ? solidGeometry(setup) : undefined;
}

export const countOf = (setup: TankSetup) =>
  (setup.shape !== 'none' && setup.count) || 1;

/** Of all the linked tanks together, where a level can be turned into litres. */
export function geometryOf(setup: TankSetup): Geometry | undefined {
  const one = geometryOfOne(setup);
  const count = countOf(setup);
  return one && count > 1
    ? {...one, litresAt: level => one.litresAt(level) * count}
    : one;
}

/** An outlet and a sensor's height mean nothing on a tank of unknown height. */
function withoutIdleFittings(setup: TankSetup): TankSetup {
  if (setup.shape === 'capacity' && !setup.heightCm) {
    delete setup.outletCm;
    delete setup.sensorToBottomCm;
  }
  return setup;
}

function checkFittings(setup: TankSetup, context: z.RefinementCtx): void {
  const heightCm = geometryOf(setup)?.heightCm;
  if (setup.shape === 'none' || heightCm === undefined) {
    return;
  }
  const height = formatNumber(heightCm, heightCm % 1 ? 1 : 0);
  const refuse = (field: string, message: string) =>
    context.addIssue({code: 'custom', path: [field], message});
  if ((setup.outletCm ?? 0) >= heightCm) {
    refuse('outletCm', problems.outletTooHigh(height));
  }
  if ((setup.sensorToBottomCm ?? heightCm) < heightCm * LOWEST_SENSOR) {
    refuse('sensorToBottomCm', problems.sensorTooLow(height));
  }
}

/** A table or a capacity speaks for itself, so its `shape` may be left out. */
function impliedShape(input: object): string | undefined {
  if ('dims' in input) {
    return undefined;
  }
  if ('table' in input) {
    return 'table';
  }
  return 'capacityLitres' in input ? 'capacity' : 'none';
}

/** A tank file, a stored setup or a form's text. Its output parses to itself. */
export const tankSetupSchema = z
  .looseObject({}, problems.notASetup)
  .transform((input): unknown => ({shape: impliedShape(input), ...input}))
  .pipe(byShape)
  .transform(withoutIdleFittings)
  .pipe(z.custom<TankSetup>().superRefine(checkFittings));

/** The first problem of each field, by a path such as `dims.heightCm` or `table.2.litres`. */
export type SetupErrors = Partial<Record<string, string>>;

export function parseTankSetup(input: unknown): Result<TankSetup, SetupErrors> {
  const parsed = tankSetupSchema.safeParse(input);
  if (parsed.success) {
    return ok(parsed.data);
  }
  const errors: SetupErrors = {};
  for (const {path, message} of parsed.error.issues) {
    errors[path.join('.')] ??= message;
  }
  return fail(errors);
}
