/** The native sides of react-native-background-actions and react-native-sound. */
import {AppRegistry, AppState} from 'react-native';
import {isAndroid} from './system';

const defaults = () => ({
  /** The options of the service's notification, while the service runs. */
  notification: null as any,
  /** What the service was started with. Android keeps it for a restart. */
  intent: null as any,
  /** Whether the module knows that intent, which it does only in the process that made it. */
  isOwn: false,
  /** The service is asked for, and has not yet gone to the foreground. */
  isStarting: false,
  /** Android refuses, as when the app has left the screen meanwhile. */
  refuses: false,
  crashed: false,
  /** Headless tasks that have not finished. Each keeps the timers running. */
  tasks: 0,
  players: new Map<
    number,
    {file: string; category: string; loops: boolean; playing: boolean}
  >(),
  category: isAndroid ? 'Playback' : 'SoloAmbient',
});

export const service = {
  ...defaults(),
  reset: () => {
    Object.assign(service, defaults());
  },
  /** The system ends the service and tells nobody. Its task goes on (HeadlessJsTaskService.kt, `onDestroy`). */
  kill() {
    service.notification = service.intent = null;
  },
  /** After the process was killed, Android starts the service again (`START_REDELIVER_INTENT`). */
  redeliver() {
    service.isOwn = false;
    // A new process knows only the tasks that are registered as the bundle loads.
    run(service.intent, registeredAtLoad);
  },
  /** On iOS a call pauses every player, and so does leaving the app. */
  interrupt: () => service.players.forEach(player => (player.playing = false)),
  sounding: () => [...service.players.values()].filter(({playing}) => playing),
};

const providers = new Map();
const registeredAtLoad = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provider) => {
    providers.set(name, provider);
    if (!expect.getState().currentTestName) {
      registeredAtLoad.set(name, provider);
    }
  });

const START_MS = 50;
let latestRun = 0;

/** The service stops itself when its last task ends, and a task with no provider ends at once. */
async function run(intent, registered = providers) {
  const own = ++latestRun;
  service.notification = intent;
  service.tasks++;
  await registered.get(intent.taskName)?.()();
  service.tasks = Math.max(0, service.tasks - 1);
  if (own === latestRun) {
    service.kill();
  }
}

function stopService() {
  if (service.isOwn) {
    // Android ends an app whose service never reaches the foreground.
    service.crashed ||= service.isStarting;
    service.isOwn = false;
    service.kill();
  }
}

export const RNBackgroundActions = {
  addListener() {},
  removeListeners() {},
  /** It resolves before the service runs, and also when the service will be refused. */
  async start(options) {
    stopService();
    Object.assign(service, {intent: options, isOwn: true, isStarting: true});
    setTimeout(() => {
      service.isStarting = false;
      if (!service.refuses && AppState.currentState !== 'background') {
        void run(options);
      }
    }, START_MS);
  },
  stop: async () => stopService(),
  async updateNotification(options) {
    service.notification &&= options;
  },
};

const change = (key, state) => Object.assign(service.players.get(key), state);

export const RNSound = {
  addListener() {},
  removeListeners() {},
  setCategory(category, mixes) {
    // With mixing RNSound.mm also asks for a Bluetooth microphone, which iOS refuses for playback.
    if (isAndroid || !mixes) {
      service.category = category;
    }
  },
  getCurrentTime: (key, callback) =>
    callback(0, service.players.get(key).playing),
  prepare(file, key, _options, callback) {
    service.players.set(key, {
      file,
      category: service.category,
      loops: false,
      playing: false,
    });
    Promise.resolve().then(() => callback(null, {duration: 1.6}));
  },
  ...(isAndroid
    ? {setLooping: (key, loops) => change(key, {loops})}
    : {
        getDirectories: () => ({}),
        setNumberOfLoops: (key, count) => change(key, {loops: count < 0}),
      }),
  play: key => change(key, {playing: true}),
  stop(key, callback) {
    change(key, {playing: false});
    callback();
  },
  release: key => service.players.delete(key),
};
