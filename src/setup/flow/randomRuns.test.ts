import {devices} from 'devices/state';
import {seededRandom} from '../../../bench/harness/measure';
import {drive} from '../testing/drive';
import {GUEST, OLD, SITE, startWorld} from '../testing/world';

const RUNS = 500;
const MOVES = 14;
const OFFERS = [
  SITE,
  SITE,
  SITE,
  GUEST,
  {...SITE, password: 'not-the-password'},
  {...SITE, ssid: 'Nowhere'},
];

/** One person's visit to setup. Gives the kinds of state that it met. */
async function run(seed: number): Promise<string[]> {
  const random = seededRandom(seed);
  const pick = choices => choices[Math.floor(random() * choices.length)];
  const rarely = (...choices) => (random() < 0.2 ? pick(choices) : undefined);
  const {app, stop, platform, phone, add, browsers} = await startWorld(random);
  const box = [0, 1, 2].map(() =>
    add({
      network: rarely(OLD),
      joinMs: pick([0, 1500, 4000, 9000, 25_000, 60_000]),
      faults: {
        accessPointVanishes: rarely('forGood', 'whileConnecting'),
        wifiResult: rarely('connecting', 'failed'),
        staleWifiPolls: rarely(1, 2, 3, 8),
        skipsConnecting: rarely(true),
        noDeviceId: rarely(true),
        isolated: rarely(true),
        scan: rarely('fails'),
        post: rarely('neverArrives', 'unanswered', 'refused'),
      },
    }),
  );
  phone.loss = pick([0, 0, 0.1, 0.3]);
  const {setup, states} = drive(app);
  const current = () =>
    box.find(({serial}) => serial === setup.get().label?.serial);
  const faults = [];
  const saved = new Set();
  const taps = new Map(box.map(device => [device, 0]));

  const {sendWifi} = app.client;
  app.client.sendWifi = (...request) => {
    if (phone.joined !== current()) {
      faults.push('a password left for another serial or network');
    }
    return sendWifi(...request);
  };
  setup.subscribe(() => {
    const {step} = setup.get();
    if (step.name === 'done' && step.isConfirmed) {
      const {radio} = current();
      if (radio.state !== 'connected' || radio.network.ssid !== step.ssid) {
        faults.push('a false success');
      }
    }
  });
  app.listen({
    actionCreator: devices.put,
    effect: ({payload}) => {
      const {radio} = box.find(({serial}) => serial === payload.id);
      const hasFailed = ['wrong_password', 'no_ap', 'failed'].includes(
        radio.state,
      );
      const isNew = !saved.has(payload.id);
      saved.add(payload.id);
      if (isNew && (!radio.network || hasFailed)) {
        faults.push('a device was saved that had not joined');
      }
    },
  });

  const moves = {
    scanning: () => setup.type(pick(box).code),
    known: setup.connect,
    blocked: () => pick([setup.connect, setup.connect, setup.joinByHand])(),
    byHand() {
      phone.joined = rarely(...box) ?? current();
      setup.haveJoined();
    },
    form() {
      taps.set(current(), taps.get(current()) + 1);
      setup.send(pick(OFFERS));
    },
    timedOut: () => pick([setup.checkAgain, setup.edit])(),
    done: setup.scanAgain,
  };
  const upsets = [
    setup.scanAgain,
    setup.scanAgain,
    setup.rescan,
    () => (phone.joined = null),
    () => [false, true].forEach(platform.appState.setActive),
  ];
  for (let move = 0; move < MOVES; move++) {
    phone.failure = rarely('refused', 'wifiOff', null, null);
    phone.strayTo = rarely(...box, null, null, null);
    phone.joinMs = pick([0, 300, 300, 5000]);
    (rarely(...upsets) ?? moves[setup.get().step.name])?.();
    await jest.advanceTimersByTimeAsync(
      pick([0, 40, 400, 2500, 8000, 20_000, 50_000]),
    );
  }
  setup.close();
  await jest.advanceTimersByTimeAsync(70_000);

  expect({
    seed,
    faults,
    // One more than the taps on Send, for the one on Set up another.
    sentUnasked: box.filter(one => one.posts.length > taps.get(one) + 1),
    isBound: phone.isBound,
    isPolling: app.services.poller.isPolling(),
    held: [browsers.size, platform.feedback.awake],
  }).toEqual({
    seed,
    faults: [],
    sentUnasked: [],
    isBound: false,
    isPolling: true,
    held: [0, 0],
  });
  stop();
  expect(jest.getTimerCount()).toBe(0);
  return states.flatMap(({step, setback}) => [step.name, setback?.kind]);
}

test(`${RUNS} runs with random faults and cancels never lie, leak or stay bound`, async () => {
  jest.useFakeTimers();
  const met = new Set<string>();
  for (let seed = 1; seed <= RUNS; seed++) {
    (await run(seed)).forEach(kind => kind && met.add(kind));
  }
  jest.useRealTimers();
  expect([...met].sort().join(' ')).toBe(
    'blocked byHand connecting done failed form known no_ap notReceived refused scanning timedOut waiting wrong_password',
  );
}, 240_000);
