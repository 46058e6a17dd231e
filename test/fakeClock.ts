import {withGlobal} from '@sinonjs/fake-timers';

export const MONDAY_MORNING = Date.UTC(2026, 4, 4, 9);

const HOUR = 3_600_000;

/** Fakes `Date` and the timers until `uninstall`. It works in Jest and in a benchmark. */
export function installFakeClock(now = MONDAY_MORNING) {
  const clock = withGlobal(globalThis).install({
    now,
    toFake: [
      'Date',
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
    ],
  });
  return {
    /** Lets time go by, with every timer and all that it sets off. */
    async pass(ms: number): Promise<void> {
      await clock.tickAsync(ms);
    },

    /** Lets time go by until a job is done. Fails if that takes an hour. */
    async finish<Value>(job: Promise<Value>): Promise<Value> {
      const progress = {isDone: false};
      const end = () => (progress.isDone = true);
      job.then(end, end);
      const deadline = clock.now + HOUR;
      await clock.tickAsync(0);
      while (!progress.isDone) {
        if (clock.now > deadline || clock.countTimers() === 0) {
          throw new Error('The job never finished.');
        }
        await clock.nextAsync();
      }
      return job;
    },

    /** Sets the date and runs no timer, as for a phone that sleeps. */
    jumpTo: (time: number) => clock.setSystemTime(time),
    countTimers: () => clock.countTimers(),
    uninstall: () => clock.uninstall(),
  };
}

export type FakeClock = ReturnType<typeof installFakeClock>;
