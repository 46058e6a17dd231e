import {Image, Platform} from 'react-native';
import Sound from 'react-native-sound';
import type {Siren} from './contracts';

const FOR_EVER = -1;

export const siren: Siren = {
  start: () =>
    new Promise((resolve, reject) => {
      // Android's alarm stream and iOS's playback both sound with the ringer off. Mixing keeps another app's sound from pausing it.
      Sound.setCategory(Platform.OS === 'android' ? 'Alarm' : 'Playback', true);
      const {uri} = Image.resolveAssetSource(require('../assets/siren.wav'));
      const sound = new Sound(uri, '', error => {
        if (error) {
          reject(new Error(`The siren did not load: ${JSON.stringify(error)}`));
        } else {
          sound.setNumberOfLoops(FOR_EVER).play();
          resolve(() => sound.stop().release());
        }
      });
    }),
};
