/** The native sides of react-native-background-actions and react-native-sound. */
import {AppRegistry, AppState} from 'react-native';
import {isAndroid} from './system';

const defaults = () => ({
  /** The options of the service's notification, while the service runs. */
  notification: null as any,
  /** Headless tasks that have not finished. Each holds a wake lock. */
  tasks: 0,
  players: new Map<
    number,
    {file: string; category: string; loops: boolean; playing: boolean}
  >(),
  category: '',
});

export const service = {
  ...defaults(),
  reset: () => {
    Object.assign(service, defaults());
  },
  /** The system ends the service, and tells nobody. */
  kill() {
    service.notification = null;
  },
  sounding: () => [...service.players.values()].filter(({playing}) => playing),
};

const providers = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provider) => {
    providers.set(name, provider);
  });

export const RNBackgroundActions = {
  addListener() {},
  removeListeners() {},
  async start(options) {
    // Started from the background, it stops itself and the call still resolves.
    if (AppState.currentState !== 'background') {
      service.notification = options;
      service.tasks++;
      providers
        .get(options.taskName)()()
        .then(() => service.tasks--);
    }
  },
  async stop() {
    service.notification = null;
  },
  async updateNotification(options) {
    service.notification &&= options;
  },
};

const change = (key, state) => Object.assign(service.players.get(key), state);

export const RNSound = {
  addListener() {},
  removeListeners() {},
  setCategory(category) {
    service.category = category;
  },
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
