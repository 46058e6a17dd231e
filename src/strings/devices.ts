export const devices = {
  families: {tank: 'Water tank', logger: 'Logger', unknown: 'Unknown device'},
  name: {
    empty: 'Enter a name',
    tooLong: (most: number) => `Use ${most} characters or fewer`,
    unnamed: 'Device',
  },
};
