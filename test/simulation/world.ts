/** A scenario's logger as a simulated device, on a fake clock in the scenario's time zone. */
import {runInThisContext} from 'node:vm';
import {DirectLink, Site} from 'simulator';
import {installFakeClock} from '../fakeClock';
import type {Knowledge} from './knowledge';
import {createLogger, labelOf} from './logger';
import type {Scenario} from './scenario';
import type {Visit} from './visits';

const FILE_PATH = '/api/files/';

/** Jest gives tests a copy of `process`, and only the real one sets the zone. */
function enterZone(zone: string) {
  const {env} = runInThisContext('process') as typeof process;
  const before = env.TZ;
  env.TZ = zone;
  return () => (before === undefined ? delete env.TZ : (env.TZ = before));
}

export type World = Awaited<ReturnType<typeof openWorld>>;

export async function openWorld(scenario: Scenario) {
  const leaveZone = enterZone(scenario.zone);
  const clock = installFakeClock(scenario.month.start);
  const logger = createLogger(scenario);
  const site = new Site(new DirectLink(), {});
  const device = await site.add({kind: 'fridge'});
  let visit: Partial<Visit> = {};
  let card = {at: NaN, files: logger.filesAt(-Infinity)};

  function filesAt(at: number) {
    if (card.at !== at) {
      card = {at, files: logger.filesAt(at, visit.lastRowWritten)};
    }
    return card.files;
  }
  device.files = () => filesAt(Date.now());
  device.clock = time => logger.sampleAt(time).stamp;
  device.readings = (time = Date.now()) =>
    logger.sampleAt(time).values.map((value, index) => {
      const probe = scenario.probes[index];
      return {key: probe.key, label: labelOf(probe), value, unit: '°C'};
    });

  return {
    scenario,
    clock,
    logger,
    site,
    device,
    filesAt,

    /** Moves on to a visit, with no timer running in between. */
    begin(next: Visit): void {
      visit = next;
      clock.jumpTo(next.start);
      device.faults.download = next.download;
      site.phone.update({onWifi: !next.isAway});
    },

    /** Says whether a phone can reach the logger now. */
    switchPower(): boolean {
      const powerOff = !logger.isOn(Date.now());
      if (powerOff !== !!device.faults.powerOff) {
        device.set({powerOff});
      }
      return !powerOff && !visit.isAway;
    },

    /** Notes what the logger has served since the last call. Each entry can be made doubtful by a kill. */
    noteServed: (knowledge: Knowledge) =>
      device.received.splice(0).flatMap(({path, at}) => {
        if (path === '/api/status') {
          return {
            at,
            isPoll: true,
            doubt: knowledge.addPoll(logger.sampleAt(at)),
          };
        }
        const file =
          path.startsWith(FILE_PATH) &&
          filesAt(at).find(({name}) => FILE_PATH + name === path);
        if (!file || (visit.download && visit.download !== 'halfZeros')) {
          return [];
        }
        knowledge.addRows(file.unended, {isSure: false});
        const rows = visit.download
          ? file.rowsWithin(file.bytes.length / 2)
          : file.rows;
        return {
          at,
          isPoll: false,
          doubt: knowledge.addRows(rows, {isSure: !visit.download}),
        };
      }),

    async close(): Promise<void> {
      await site.close();
      clock.uninstall();
      leaveZone();
    },
  };
}
