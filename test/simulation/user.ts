/** One person with one phone: opens the app, does what a visit says, and shows the referee all that it sees. */
import {
  createMemoryDisk,
  createMemoryStorage,
  createNodePlatform,
} from '../nodePlatform';
import {openPhone, type OpenPhone} from './phone';
import {Referee} from './referee';
import {HOUR, MINUTE, SECOND, STANDARDS, type StandardId} from './standards';
import type {Action, Visit} from './visits';
import type {World} from './world';

/** Polls of the last few minutes may still be in memory. */
const UNSAVED_MS = 4 * MINUTE;
const SYNC_EVERY_MS = 16 * MINUTE;
/** A file that arrived garbled is fetched again once a day. */
const RETRY_MS = 25 * HOUR;
const FIRST_STEPS_MS = [0, SECOND, 2 * SECOND, 5 * SECOND];
/** A new device's drift may not be known yet. */
const CLOCK_ERROR_MS = 30 * MINUTE;
const STEP_MS = 15 * SECOND;

const OTHER_STANDARD: Partial<Record<StandardId, StandardId>> = {
  'vaccine-fridge': 'who-fridge',
  'who-fridge': 'vaccine-fridge',
  'vaccine-freezer': 'food-frozen',
  'food-frozen': 'vaccine-freezer',
};

export class User {
  readonly referee: Referee;
  /** Of the last look at each. */
  isRowGreen = false;
  report = {isClean: false, isGreen: false, cleanDays: 0, cleanDaysGreen: 0};
  greenLooks = 0;
  zoneQuestions = 0;

  private readonly disk = createMemoryDisk();
  private readonly storage = createMemoryStorage();
  private phone?: OpenPhone;
  private notified: ReturnType<OpenPhone['takeNotified']> = [];
  private served: ReturnType<World['noteServed']> = [];
  private reachedAt = -Infinity;
  private leftAt = -Infinity;
  private troubleAt = -Infinity;

  constructor(
    private readonly world: World,
    fault: Referee['fault'],
    private readonly other: () => User,
  ) {
    this.referee = new Referee(world.logger, fault);
    // A kill ends every kind of writing at the same instant.
    Object.defineProperty(this.storage, 'failing', {
      get: () => this.disk.isDead() && 'all',
    });
  }

  async visit(visit: Visit): Promise<void> {
    const {world, referee, disk} = this;
    const {scenario, logger} = world;
    const isFirst = visit === scenario.visits[0];
    if (!isFirst && referee.standards.length === 0) {
      await this.swapBackups();
    }
    world.switchPower();
    disk.dieAfter({calls: visit.diskChangesToLive});
    const phone = await this.open();
    phone.platform.appState.setActive(true);
    phone.setRefresh(scenario.refreshSeconds);
    if (isFirst) {
      phone.addDevice();
    }

    const isReachable =
      logger.isOn(visit.start) &&
      logger.isOn(visit.start + STEP_MS) &&
      !visit.isAway;
    const isCalm =
      isReachable && !visit.download && visit.diskChangesToLive === undefined;
    for (const ms of FIRST_STEPS_MS) {
      await this.step(ms);
    }
    if (
      isCalm &&
      visit.start - this.leftAt > SYNC_EVERY_MS &&
      visit.start - this.troubleAt > RETRY_MS
    ) {
      // Whether or not it asked for them.
      world
        .filesAt(visit.start)
        .forEach(({rows}) => referee.addRows(rows, {isSure: true}));
    }
    if (visit.diskChangesToLive === undefined) {
      this.zoneQuestions += Number(phone.answerZone(scenario.zone));
      this.pickProfiles(isFirst && scenario.namesLastProbeLate, isReachable);
      await this.step(0);
      for (const action of visit.actions) {
        await world.clock.finish(this.act(action));
        await this.step(0);
      }
    }
    while (Date.now() < visit.end && !disk.isDead()) {
      await this.step(Math.min(STEP_MS, visit.end - Date.now()));
    }

    this.leftAt = Date.now();
    this.troubleAt =
      visit.isAway || (isCalm && logger.isOn(visit.end))
        ? this.troubleAt
        : this.leftAt;
    if (!disk.isDead()) {
      this.judgeAlerts();
    }
    await this.leave(visit.ending);
  }

  private async open(): Promise<OpenPhone> {
    if (!this.phone) {
      const {disk, storage} = this;
      const platform = createNodePlatform(this.world.site, {disk, storage});
      const {show} = platform.notifier;
      platform.notifier.show = async notice =>
        disk.isDead() ? undefined : show(notice);
      platform.appState.setActive(false);
      this.phone = await openPhone(platform, this.world.device);
    }
    return this.phone;
  }

  async leave(ending: Visit['ending']): Promise<void> {
    const {phone, disk, world} = this;
    if (ending !== 'killed' && !disk.isDead()) {
      phone?.platform.appState.setActive(false);
      await world.clock.pass(SECOND);
    }
    const wasKilled = ending === 'killed' || disk.isDead();
    for (const {at, isPoll, doubt} of this.served.splice(0)) {
      if (isPoll ? wasKilled && Date.now() - at < UNSAVED_MS : disk.isDead()) {
        doubt();
      }
    }
    if (phone && (wasKilled || ending === 'closed')) {
      disk.dieAfter({calls: 0});
      await disk.remove('anything').catch(() => {});
      this.notified.push(...phone.takeNotified());
      phone.stop();
      await world.clock.pass(SECOND);
      this.phone = undefined;
    }
    disk.revive();
  }

  /** Lets time go by, then looks at the device's row. */
  private async step(ms: number): Promise<void> {
    const {world, referee} = this;
    const {refreshSeconds} = world.scenario;
    if (world.switchPower()) {
      this.reachedAt = Date.now() + ms;
    }
    await world.clock.pass(ms);
    const served = world.noteServed(referee);
    this.served.push(...served);
    // While a row stays green on polls alone, only its last hours are news.
    const isNews =
      !this.isRowGreen || ms === 0 || served.some(({isPoll}) => !isPoll);
    const claims = this.disk.isDead() ? undefined : this.phone!.greenRow();
    this.isRowGreen = !!claims;
    if (!claims) {
      return;
    }
    this.greenLooks++;
    if (
      Date.now() - this.reachedAt >
      3 * refreshSeconds * SECOND + STEP_MS + MINUTE
    ) {
      referee.fault('falseGreen', 'row of a device that is out of reach');
    }
    world.scenario.probes.forEach((_, probe) => {
      const claim = claims.find(one => one.probe === probe);
      if (claim) {
        const start = Math.min(
          claim.start,
          referee.checkedAt[probe] + CLOCK_ERROR_MS,
        );
        referee.judgeGreen('row', probe, {
          start: isNews ? start : Math.max(start, claim.end - 6 * HOUR),
          end: claim.end,
        });
        referee.judgeFresh(probe, claim.end);
      } else if (referee.standards[probe]?.length !== 0) {
        referee.fault('falseGreen', `row with t${probe + 1} unjudged`);
      }
    });
    if (isNews) {
      referee.judgeAllReviewed();
    }
  }

  private pickProfiles(skipsLast: boolean, isReachable: boolean): void {
    const {referee, world} = this;
    const {probes} = world.scenario;
    probes.forEach(({standard: id}, probe) => {
      if (
        !referee.standards[probe] &&
        !(skipsLast && probe === probes.length - 1 && probe > 0) &&
        (isReachable || probe === 0)
      ) {
        const from = world.logger.clockAt(Date.now());
        this.phone!.setProfile(probe, id);
        referee.standards[probe] = id
          ? [{from, id, standard: STANDARDS[id]}]
          : [];
        referee.checkedAt[probe] = from;
      }
    });
  }

  private async act(action: Action): Promise<unknown> {
    const {referee, world} = this;
    const phone = this.phone!;
    const standards = referee.standards[0]!;
    const {id} = standards.at(-1)!;
    const from = world.logger.clockAt(Date.now());
    switch (action) {
      case 'sync':
        return phone.sync();
      case 'saveSettings':
        return phone.saveSettings();
      case 'setAlertLimit':
        referee.alertLimits.push(id);
        return phone.setAlertLimit(0, STANDARDS[id]);
      case 'changeProfile':
        if (OTHER_STANDARD[id] && world.logger.isCalm(0, Date.now())) {
          standards.push({
            from,
            id: OTHER_STANDARD[id],
            standard: STANDARDS[OTHER_STANDARD[id]],
          });
          phone.setProfile(0, OTHER_STANDARD[id]);
        }
        return;
      case 'swapBackups':
        return this.swapBackups();
      case 'review':
        referee.noteReview();
        referee.signed.push(...(await phone.reviewAll()));
        return;
      case 'check':
        return this.check();
      case 'report':
        return this.readReport();
    }
  }

  private async check(): Promise<void> {
    const lines = await this.phone!.signCheck();
    this.served.push(...this.world.noteServed(this.referee));
    for (const {probe, since, upTo, verdict} of lines) {
      if (verdict === 'noAlarm') {
        this.referee.judgeGreen('check', probe, {start: since, end: upTo + 1});
      }
      this.referee.checkedAt[probe] = this.world.logger.clockAt(Date.now());
    }
  }

  private async readReport(): Promise<void> {
    const {month} = this.world.scenario;
    const reports = await this.phone!.report({
      start: month.start + HOUR,
      end: month.end,
    });
    const tallies = reports.map(({probe, findings}) =>
      this.referee.judgeReport(probe, findings),
    );
    const days = tallies
      .flatMap(([, ...rest]) => rest)
      .filter(({isClean}) => isClean);
    this.report = {
      isClean: tallies.every(([whole]) => whole.isClean),
      isGreen: tallies.length > 0 && tallies.every(([whole]) => whole.isGreen),
      cleanDays: days.length,
      cleanDaysGreen: days.filter(({isGreen}) => isGreen).length,
    };
  }

  /** Each restores the other's backup. A phone with no device has none to give. */
  private async swapBackups(): Promise<void> {
    const both = [this, this.other()];
    const backups = [];
    for (const user of both) {
      const phone = await user.open();
      // The other phone has only just been woken.
      await (user === this ? phone.idle() : phone.evaluate());
      user.judgeAlerts();
      backups.push(
        user.referee.standards.length > 0 ? await phone.backUp() : undefined,
      );
    }
    for (const [index, user] of both.entries()) {
      const backup = backups[1 - index];
      if (backup) {
        if (!(await user.phone!.restore(backup))) {
          user.referee.fault('appError', 'A backup could not be restored');
        }
        await user.phone!.idle();
        user.referee.restore(both[1 - index].referee);
        user.judgeAlerts({hasRestored: true});
      }
    }
  }

  private judgeAlerts(options?: {hasRestored: boolean}): void {
    const {referee} = this;
    const phone = this.phone!;
    const notified = [...this.notified.splice(0), ...phone.takeNotified()];
    referee.judgeAlerts(
      phone.alerts(),
      notified.filter(({cause}) => cause !== 'limit'),
      options,
    );
    const inForce = new Set([
      ...referee.alertLimits,
      ...(referee.standards[0] ?? []).map(({id}) => id),
    ]);
    const isSameLimit = inForce.size === 1 && !inForce.has('who-fridge');
    if (isSameLimit && notified.some(({cause}) => cause === 'limit')) {
      referee.fault('notifiedWrongly', 'An alert limit repeated its profile');
    }
    phone.takeErrors().forEach(error => referee.fault('appError', error));
  }
}
