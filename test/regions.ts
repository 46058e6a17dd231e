import {DEFAULT_REGION, type Region} from 'tools/region';

/** For `createNodePlatform(site, {region})` or `setRegion`. */
export const REGIONS = {
  'en-GB': DEFAULT_REGION,
  'de-DE': {...DEFAULT_REGION, decimalMark: ',', groupMark: '.'},
  'en-US': {
    ...DEFAULT_REGION,
    clock: 12,
    monthFirst: true,
    firstWeekday: 6,
    paper: 'letter',
    fahrenheit: true,
    metric: false,
  },
} satisfies Record<string, Region>;
