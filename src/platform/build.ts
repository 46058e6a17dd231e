import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';
import settings from '../../build-settings.json';
import {version} from '../../package.json';
import type {Build} from './contracts';

export const build: Build = {
  version,
  catalogUrl: async () => settings.catalogUrl || null,
  font: async name =>
    fromBase64(
      Platform.OS === 'android'
        ? await readFileAssets(`fonts/${name}.ttf`, 'base64')
        : await readFile(`${MainBundlePath}/${name}.ttf`, 'base64'),
    ),
};
