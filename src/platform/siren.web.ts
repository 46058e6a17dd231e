import url from '../assets/siren.wav';
import type {Siren} from './contracts';

export const siren: Siren = {
  async start() {
    const audio = Object.assign(new Audio(url), {loop: true});
    await audio.play();
    return () => audio.pause();
  },
};
