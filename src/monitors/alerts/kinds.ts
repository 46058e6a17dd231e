/** Every kind of alert: the figures that are stored, and how it is worded when shown. */
import {displayOf, type Units} from 'analysis/display';
import {type Side, sideSchema} from 'analysis/episodes';
import {strings} from 'strings';
import {formatDuration} from 'tools/format';
import {z} from 'zod';

const words = strings.alerts;

interface Wording {
  tone: 'warning' | 'alarm';
  title: string;
  body: string;
}

/** Shows a value of some unit as this person reads it. */
type Show = (unit: string) => ReturnType<typeof displayOf>;

const kind = <Shape extends z.ZodRawShape>(
  shape: Shape,
  describe: (figures: z.infer<z.ZodObject<Shape>>, show: Show) => Wording,
) => ({schema: z.object(shape), describe});

const beyondLimit = {side: sideSchema, peak: z.number(), limit: z.number()};
const flow = {amount: z.number(), unit: z.string()};

const KINDS = {
  /** `label` names the probe of a device that has several. */
  excursion: kind(
    {...beyondLimit, label: z.string().optional()},
    ({side, peak, limit, label}, show) => ({
      tone: 'alarm',
      title: words.named(words.excursion.title[side], label),
      body: words.excursion.body(
        show('°C').text(peak, [limit]),
        show('°C').text(limit),
      ),
    }),
  ),
  stuck: kind(
    {value: z.number(), label: z.string().optional()},
    ({value, label}, show) => ({
      tone: 'warning',
      title: words.named(words.stuck.title, label),
      body: words.stuck.body(show('°C').exact(value)),
    }),
  ),
  limit: kind(
    {...beyondLimit, label: z.string(), unit: z.string()},
    ({side, peak, limit, label, unit}, show) => ({
      tone: 'alarm',
      title: words.limit.title[side](label),
      body: words.limit.body[side](
        show(unit).text(peak, [limit]),
        show(unit).text(limit, [peak]),
      ),
    }),
  ),
  tankLevel: kind(
    {
      ...beyondLimit,
      unit: z.string(),
      limitUnit: z.string(),
      doubtful: z.boolean().optional(),
    },
    ({side, peak, limit, unit, limitUnit, doubtful}, show) => ({
      tone: side === 'low' ? 'alarm' : 'warning',
      title: doubtful
        ? strings.tanks.orEcho(words.tankLevel[side].title)
        : words.tankLevel[side].title,
      body: words.tankLevel[side].body(
        show(unit).rounded(peak, unit === limitUnit ? [limit] : []),
        show(limitUnit).exact(limit),
      ),
    }),
  ),
  fastFall: kind(
    {...flow, durationMs: z.number(), sudden: z.boolean().optional()},
    ({amount, unit, durationMs, sudden}, show) => {
      const {title, body} = sudden ? strings.tanks.suddenDrop : words.fastFall;
      return {
        tone: 'alarm',
        title,
        body: body(show(unit).rounded(amount), formatDuration(durationMs)),
      };
    },
  ),
  /** `amount` is an hour's. */
  leak: kind(flow, ({amount, unit}, show) => ({
    tone: 'warning',
    title: words.leak.title,
    body: words.leak.body(show(unit).rounded(amount)),
  })),
  unsteady: kind({}, () => ({tone: 'warning', ...words.unsteady})),
  battery: kind({percent: z.number()}, ({percent}) => ({
    tone: 'warning',
    title: words.battery.title,
    body: words.battery.body(percent),
  })),
  mains: kind({}, () => ({tone: 'alarm', ...words.mains.lost})),
  silent: kind({}, () => ({tone: 'warning', ...words.silent})),
  downloadCut: kind({names: z.array(z.string())}, ({names}) => ({
    tone: 'warning',
    title: strings.files.cutShort.title,
    body: strings.files.cutShort.body(names),
  })),
  downloadFailed: kind(
    {name: z.string(), count: z.number()},
    ({name, count}) => ({
      tone: 'warning',
      title: strings.files.cutShort.title,
      body: strings.files.cutShort.failed(name, count),
    }),
  ),
  updateFailed: kind({version: z.string()}, ({version}) => ({
    tone: 'warning',
    title: strings.firmware.failed,
    body: strings.firmware.failedAway(version),
  })),
  updateCut: kind(
    {
      during: z.enum(
        Object.keys(
          strings.firmware.closedDuring,
        ) as (keyof typeof strings.firmware.closedDuring)[],
      ),
    },
    ({during}) => ({
      tone: 'warning',
      title: strings.firmware.cutShort,
      body: strings.firmware.closedDuring[during],
    }),
  ),
  /** Format 1 stored words, and those that give no figures back are kept as they were. */
  message: kind(
    {tone: z.enum(['warning', 'alarm']), title: z.string(), body: z.string()},
    wording => wording,
  ),
};

export type AlertKind = keyof typeof KINDS;

/** What an alert is about. */
export type AlertFacts = {
  [Kind in AlertKind]: {
    kind: Kind;
    figures: z.infer<(typeof KINDS)[Kind]['schema']>;
  };
}[AlertKind];

export const factsSchema = z.union(
  Object.entries(KINDS).map(([name, {schema}]) =>
    z.object({kind: z.literal(name), figures: schema}),
  ),
) as z.ZodType<AlertFacts>;

export const sideOf = ({figures}: AlertFacts): Side | undefined =>
  'side' in figures ? figures.side : undefined;

export const describeAlert = (facts: AlertFacts, units: Units): Wording =>
  KINDS[facts.kind].describe(facts.figures as never, unit =>
    displayOf(unit, units),
  );
