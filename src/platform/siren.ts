import {Image, Platform} from 'react-native';
import Sound from 'react-native-sound';
import {SECOND} from 'tools/time';
import type {Siren} from './contracts';

const FOR_EVER = -1;
/** iOS pauses a sound for a call, or when the app leaves the screen, and may never resume it. */
const CHECK_EVERY_MS = 5 * SECOND;

const load = () =>
  new Promise<Sound>((resolve, reject) => {
    const {uri} = Image.resolveAssetSource(require('../assets/siren.wav'));
    const sound: Sound = new Sound(uri, '', error =>
      error
        ? reject(new Error(`The siren did not load: ${JSON.stringify(error)}`))
        : resolve(sound),
    );
  });

export const siren: Siren = {
  async start() {
    // Both categories sound with the ringer off.
    if (Platform.OS === 'android') {
      // Mixing keeps another app's sound from pausing it.
      Sound.setCategory('Alarm', true);
    } else {
      // With mixing the library adds an option that makes iOS refuse the category.
      Sound.setCategory('Playback', false);
    }
    const sound = (await load()).setNumberOfLoops(FOR_EVER).play();
    const timer = setInterval(
      () => sound.getCurrentTime((_, isPlaying) => isPlaying || sound.play()),
      CHECK_EVERY_MS,
    );
    return () => {
      clearInterval(timer);
      sound.stop().release();
    };
  },
};
