/** Opens setup, with ways to wait for its steps and a record of them. */
export function drive(app, onlySerial = undefined) {
  const setup = app.services.setup.open(onlySerial);
  const states = [];
  setup.subscribe(() => states.push(setup.get()));

  const until = (isReached): Promise<any> =>
    new Promise(resolve => {
      const look = () => {
        if (isReached(setup.get())) {
          stop();
          resolve(setup.get());
        }
      };
      const stop = setup.subscribe(look);
      look();
    });
  /** The next state that waits for the person. */
  const settled = () =>
    until(
      ({step}) =>
        !['connecting', 'waiting'].includes(step.name) && !step.isChecking,
    );

  return {
    setup,
    states,
    until,
    settled,
    scan(code: string) {
      setup.scan(code);
      return settled();
    },
    send({ssid, password}) {
      setup.send({ssid, password});
      expect(setup.get().step.name).toBe('waiting');
      return settled();
    },
  };
}
