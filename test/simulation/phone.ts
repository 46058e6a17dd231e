/** The whole app on one phone, used as a person uses it. Only this file imports the app. */
import {findDays, findVerdict, PRESETS} from 'analysis/coldChain';
import {startApp, type RunningApp} from 'app/startApp';
import {makeBackup} from 'backup/makeBackup';
import {restoreBackup} from 'backup/restoreBackup';
import {saveReview, setProfile, signCheck} from 'coldChain/actions';
import {
  selectCircumstances,
  selectProbesInUse,
  selectReviews,
} from 'coldChain/selectors';
import {checks, summaries} from 'coldChain/state';
import {alarmsToReview} from 'coldChain/summary';
import {evaluatedProbe} from 'coldChain/useCase';
import {renameDevice, saveDevice} from 'devices/saved';
import {choose} from 'history/choices';
import {
  selectDeviceTime,
  selectDeviceZone,
  selectSync,
} from 'history/selectors';
import {syncNow} from 'history/sync';
import {alerts} from 'monitors/alerts/state';
import {setLimit} from 'monitors/limits/limits';
import type {SimulatedDevice} from 'simulator';
import {selectSettings, settingsChanged} from 'storage/preferences';
import {strings} from 'strings';
import type {NodePlatform} from '../nodePlatform';
import type {ListedAlert} from './referee';
import type {Span, Standard, StandardId} from './standards';

const PICKED = 'Temporary/picked';
/** Scenarios cause these on purpose. */
const LINK_FAILURE = /^Sync failed: (unreachable|cutOff|timeout)$/;
const SIGNATURE = {note: 'Stock checked', initials: 'AB'};
const EARLIER = new RegExp(strings.alerts.earlier(77).replace('77', '(\\d+)'));

const keyOf = (probe: number) => `t${probe + 1}`;
const probeOf = (key = '') => Number(key.slice(1)) - 1;

export type OpenPhone = Awaited<ReturnType<typeof openPhone>>;

export async function openPhone(
  platform: NodePlatform,
  device: SimulatedDevice,
) {
  const {app, stop}: RunningApp = await startApp(platform);
  const {serial} = device;
  let lastErrorId = -1;
  const state = app.getState;
  const now = () => selectDeviceTime(state(), serial, Date.now());
  const judged = () =>
    selectProbesInUse(state(), serial).flatMap(probe => {
      const evaluated = evaluatedProbe(app, serial, probe);
      return evaluated ? {key: probe.key, evaluated} : [];
    });

  return {
    platform,
    stop,
    idle: app.services.monitors.idle,
    evaluate: () => app.services.monitors.evaluate(serial),
    takeErrors: () =>
      app.log.entries().flatMap(({id, text}) => {
        const isNew =
          id > lastErrorId &&
          text.includes(' failed: ') &&
          !LINK_FAILURE.test(text);
        lastErrorId = Math.max(lastErrorId, id);
        return isNew ? text : [];
      }),
    addDevice: () =>
      saveDevice(app, {info: device.info, address: device.address}),
    setRefresh: (refreshSeconds: number) =>
      app.dispatch(settingsChanged(state(), {refreshSeconds})),
    setProfile: (probe: number, id: StandardId | null) =>
      setProfile(app, serial, keyOf(probe), id && PRESETS[id]),
    sync: () => syncNow(app, serial),

    /** Says whether the app had asked. */
    answerZone(zone: string): boolean {
      const hasAsked = selectSync(state(), serial).question?.about === 'zone';
      if (hasAsked) {
        choose(app, serial, {zone});
      }
      return hasAsked;
    },

    /** Changes that have no bearing on any alarm, the same limits under a new name among them. */
    saveSettings(): void {
      const isCelsius = selectSettings(state()).temperatureUnit === '°C';
      app.dispatch(
        settingsChanged(state(), {temperatureUnit: isCelsius ? '°F' : '°C'}),
      );
      renameDevice(app, serial, isCelsius ? 'Ward fridge' : 'Clinic fridge');
      for (const {key, profile} of selectProbesInUse(state(), serial)) {
        setProfile(app, serial, key, {
          ...profile,
          rules: [...profile.rules].reverse(),
        });
      }
    },

    setAlertLimit: (probe: number, {low, high}: Standard) =>
      setLimit(app, serial, {
        reading: keyOf(probe),
        unit: '°C',
        low: low?.celsius ?? null,
        high: high.celsius,
        delayMin: 0,
      }),

    /** Gives the excursions as they were signed. */
    async reviewAll() {
      const signed = [];
      for (const {key, evaluated} of judged()) {
        const waiting = alarmsToReview(
          evaluated,
          selectReviews(state(), serial, key),
          now(),
        );
        if (waiting.length > 0) {
          await saveReview(app, serial, key, waiting, SIGNATURE);
        }
        signed.push(
          ...waiting.map(({start, end, durationMs, peak, rule}) => ({
            probe: probeOf(key),
            kind: rule.side,
            start,
            end,
            durationMs,
            peak: peak.value,
          })),
        );
      }
      return signed;
    },

    /** Gives each probe's line of the check. */
    async signCheck() {
      const before = checks.of(state(), serial);
      const sync = await syncNow(app, serial);
      await signCheck(app, serial, {initials: 'AB', synced: sync.ok});
      return checks
        .of(state(), serial)
        .filter(check => !before.includes(check))
        .map(check => ({...check, probe: probeOf(check.reading)}));
    },

    /** The verdicts that a report prints: the whole period's, then each day's. */
    async report(period: Span) {
      await app.services.monitors.evaluate(serial);
      return judged().map(({key, evaluated}) => {
        const facts = selectCircumstances(state(), serial, key, now());
        const days = findDays(
          evaluated,
          period,
          selectDeviceZone(state(), serial),
          facts,
        );
        return {
          probe: probeOf(key),
          findings: [findVerdict(evaluated, period, facts), ...days],
        };
      });
    },

    async backUp(): Promise<Uint8Array | undefined> {
      const made = await makeBackup(app, [serial]);
      return made.ok ? platform.disk.read(made.value.path) : undefined;
    },
    async restore(backup: Uint8Array): Promise<boolean> {
      await platform.disk.write(PICKED, backup);
      return (await restoreBackup(app, PICKED)).ok;
    },

    /** If its row in the Devices list is green, the period that this stands for, by probe. */
    greenRow() {
      const badges = app.services.monitors.badgesOf(state(), serial);
      return badges.some(({tone}) => tone === 'good')
        ? summaries
            .one(state(), serial)!
            .probes.map(({reading, since, lastReadingAt}) => ({
              probe: probeOf(reading),
              start: since,
              end: lastReadingAt! + 1,
            }))
        : undefined;
    },

    alerts: (): ListedAlert[] =>
      (alerts.one(state(), serial) ?? []).flatMap((alert): ListedAlert | [] => {
        const times = {
          probe: probeOf(alert.reading),
          start: alert.start,
          end: alert.end,
        };
        if (alert.withdrawn) {
          return [];
        }
        if (alert.kind === 'stuck') {
          return {...times, kind: 'stuck', peak: alert.figures.value};
        }
        return alert.kind === 'excursion'
          ? {...times, kind: alert.figures.side, peak: alert.figures.peak}
          : [];
      }),

    /** One entry for each alarm that the notifications since the last call told of. */
    takeNotified: () =>
      platform.notifier.shown.splice(0).flatMap(({id, body}) => {
        const [, cause, reading, side] = id.split('/');
        const kind = (side ?? cause) as ListedAlert['kind'];
        const count = 1 + Number(EARLIER.exec(body)?.[1] ?? 0);
        return Array.from({length: count}, () => ({
          cause,
          probe: probeOf(reading),
          kind,
        }));
      }),
  };
}
