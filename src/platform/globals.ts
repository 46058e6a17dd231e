/** What Hermes lacks and libraries expect. The entry file imports this first. */
import 'react-native-get-random-values';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, {TextDecoder});
}
