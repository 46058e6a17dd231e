import type {Monitor} from './useCase';

/** Every limit on a series, with the time in which it held. */
export const limitLinesOf = (monitors: Monitor[], seriesKey: string) =>
  monitors
    .filter(({reading}) => reading === seriesKey)
    .flatMap(({timelines}) => timelines.flat())
    .flatMap(({rule, start, end}) =>
      rule ? {value: rule.limit, during: {start, end}} : [],
    );
