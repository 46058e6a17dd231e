/** The native half of react-native-localize, which answers from the system's locale data. */
const defaults = () => ({
  language: 'en',
  country: 'GB',
  /** What the person set by hand, over the locale's own habits. */
  uses24HourClock: undefined as boolean | undefined,
  temperature: undefined as 'celsius' | 'fahrenheit' | undefined,
});

export const locale = {
  ...defaults(),
  set: (change: Partial<ReturnType<typeof defaults>>) => {
    Object.assign(locale, defaults(), change);
  },
};

const tag = () => `${locale.language}-${locale.country}`;
const markOf = (wanted: string) =>
  new Intl.NumberFormat(tag())
    .formatToParts(1000000.5)
    .find(({type}) => type === wanted)?.value;

export const RNLocalize = {
  getCountry: () => locale.country,
  getLocales: () => [
    {
      languageCode: locale.language,
      countryCode: locale.country,
      languageTag: tag(),
      isRTL: ['ar', 'fa', 'he'].includes(locale.language),
    },
  ],
  getNumberFormatSettings: () => ({
    decimalSeparator: markOf('decimal'),
    groupingSeparator: markOf('group'),
  }),
  getTemperatureUnit: () =>
    locale.temperature ??
    (['BS', 'BZ', 'KY', 'PR', 'PW', 'US'].includes(locale.country)
      ? 'fahrenheit'
      : 'celsius'),
  uses24HourClock: () =>
    locale.uses24HourClock ??
    !new Intl.DateTimeFormat(tag(), {hour: 'numeric'}).resolvedOptions().hour12,
  usesMetricSystem: () => !['LR', 'MM', 'US'].includes(locale.country),
};
