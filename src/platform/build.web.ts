import {version} from '../../package.json';
import bold from '../assets/fonts/Roboto-Bold.ttf?url';
import regular from '../assets/fonts/Roboto-Regular.ttf?url';
import {hostSettings} from './browser/host.web';
import type {Build} from './contracts';

const FONTS = {'Roboto-Regular': regular, 'Roboto-Bold': bold};

export const build: Build = {
  version,
  catalogUrl: async () => (await hostSettings).catalogUrl,
  async font(name) {
    const reply = await fetch(FONTS[name]);
    return new Uint8Array(await reply.arrayBuffer());
  },
};
