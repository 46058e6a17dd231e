import {devices} from 'devices/state';
import {seededRandom} from '../../../bench/harness/measure';
import {drive} from '../testing/drive';
import {FAR, GUEST, OLD, SITE, startWorld} from '../testing/world';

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

/** New, in service here or elsewhere, or left behind by a router that has gone. */
const PASTS = [
  ...Array(10).fill({}),
  ...[{network: OLD}, {network: FAR}, {state: 'no_ap'}].flatMap(past => [
    past,
    {...past, isSaved: true},
  ]),
];

/** One person's visit to setup. Gives the kinds of state that it met. */
async function run(seed: number): Promise<string[]> {
  const random = seededRandom(seed);
  const pick = choices => choices[Math.floor(random() * choices.length)];
  const rarely = (...choices) => (random() < 0.2 ? pick(choices) : undefined);
  const {app, stop, platform, phone, add, browsers} = await startWorld(random);
  const box = [0, 1, 2].map(() =>
    add({
      ...pick(PASTS),
      joinMs: pick([0, 1500, 4000, 9000, 25_000, 60_000]),
      faults: {
        accessPointVanishes: rarely('forGood', 'whileConnecting'),
        wifiResult: rarely('connecting', 'failed'),
        staleWifiPolls: rarely(1, 2, 3, 8),
        skipsConnecting: rarely(true),
        fallsBackAsConnected: random() < 0.5,
        noDeviceId: rarely(true),
        isolated: rarely(true),
        scan: rarely('fails'),
        post: rarely('neverArrives', 'unanswered', 'refused'),
      },
    }),
  );
  const inService = box.filter(({radio}) => radio.state !== 'idle');
  await jest.advanceTimersByTimeAsync(pick([0, 20_000]));
  phone.loss = pick([0, 0, 0.1, 0.3]);
  const {setup, states} = drive(app);
  const current = () =>
    box.find(({serial}) => serial === setup.get().label?.serial);
  const faults = [];
  const saved = new Set(Object.keys(devices.all(app.getState())));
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
      const {radio, posts} = current();
      const {ssid, password} = posts.at(-1);
      const isThere =
        radio.state === 'connected' && radio.network.ssid === step.ssid;
      if (
        !isThere ||
        ssid !== step.ssid ||
        password !== radio.network.password
      ) {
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
      phone.joined = rarely(...box, 'home') ?? current();
      phone.joined = phone.joined === 'home' ? null : phone.joined;
      setup.haveJoined();
    },
    form() {
      taps.set(current(), taps.get(current()) + 1);
      setup.send(pick(OFFERS));
    },
    timedOut: () => pick([setup.checkAgain, setup.connect])(),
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
    phone.hidesFailedJoin = random() < 0.5;
    phone.joinMs = pick([0, 300, 300, 5000]);
    (rarely(...upsets) ?? moves[setup.get().step.name])?.();
    await jest.advanceTimersByTimeAsync(
      pick([0, 40, 400, 2500, 8000, 20_000, 50_000]),
    );
  }
  setup.close();
  await jest.advanceTimersByTimeAsync(70_000);

  const isPolling = app.services.poller.isPolling();
  // This ends background discovery, so any browse that is left is setup's.
  platform.appState.setActive(false);
  expect({
    seed,
    faults,
    // A new device may get one more than the taps on Send, for the tap on Set up another.
    sentUnasked: box.filter(
      one =>
        one.posts.length > taps.get(one) + Number(!inService.includes(one)),
    ),
    routerPosts: phone.routerPosts,
    isBound: phone.isBound,
    isPolling,
    held: [browsers.size, platform.feedback.awake],
  }).toEqual({
    seed,
    faults: [],
    sentUnasked: [],
    routerPosts: 0,
    isBound: false,
    isPolling: true,
    held: [0, 0],
  });
  stop();
  await jest.advanceTimersByTimeAsync(1);
  expect(jest.getTimerCount()).toBe(0);
  return states.flatMap(({step, error}) => [
    step.isConfirmed === false ? 'unconfirmed' : step.name,
    error?.reason,
  ]);
}

test(`${RUNS} runs with random faults and cancels never lie, leak or stay bound`, async () => {
  jest.useFakeTimers();
  const met = new Set<string>();
  for (let seed = 1; seed <= RUNS; seed++) {
    (await run(seed)).forEach(kind => kind && met.add(kind));
  }
  jest.useRealTimers();
  expect([...met].sort().join(' ')).toBe(
    'blocked byHand byHandOnly connecting done failed form httpError inService known no_ap notReceived otherDevice refused scanning silent timedOut unconfirmed unreadable waiting wifiOff wrong_password',
  );
}, 240_000);
