import type {FaultKind} from './referee';
import {drawScenario} from './scenario';
import {User} from './user';
import {openWorld} from './world';

export type Outcome = Awaited<ReturnType<typeof runSeed>>;

/** Runs the whole app through one seed's month, and gives each way in which it was wrong. */
export async function runSeed(seed: number) {
  const scenario = drawScenario(seed);
  const world = await openWorld(scenario);
  const faults = new Map<string, {kind: FaultKind; text: string}>();
  const users: User[] = [0, 1].map(
    phone =>
      new User(
        world,
        (kind, detail) => {
          const text = `seed ${seed}, phone ${phone}, ${new Date().toISOString()}: ${kind}: ${detail}`;
          faults.set(detail, faults.get(detail) ?? {kind, text});
        },
        () => users[1 - phone],
      ),
  );
  try {
    for (const visit of scenario.visits) {
      world.begin(visit);
      await users[visit.phone].visit(visit);
    }
  } finally {
    for (const user of users) {
      await user.leave('closed');
    }
    await world.close();
  }
  const [{report, isRowGreen, referee, greenLooks, zoneQuestions}] = users;
  const isHealthy = scenario.isHealthy && report.isClean;
  return {
    seed,
    faults: [...faults.values()],
    visits: scenario.visits.length,
    alarms: referee.alarmsListed,
    greenLooks,
    zoneQuestions,
    healthyMonths: Number(isHealthy),
    healthyMonthsGreen: Number(isHealthy && report.isGreen && isRowGreen),
    cleanDays: report.cleanDays,
    cleanDaysGreen: report.cleanDaysGreen,
  };
}
