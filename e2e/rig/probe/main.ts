import {platform} from 'platform';
import {CodeCamera} from 'platform/CodeCamera';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';

const root = createRoot(document.getElementById('root')!);
const seen = {codes: [] as string[], ready: false, unavailable: false};

const film = (active: boolean) =>
  root.render(
    createElement(CodeCamera, {
      active,
      torch: false,
      onCode: text => seen.codes.push(text),
      onReady: () => (seen.ready = true),
      onUnavailable: () => (seen.unavailable = true),
    }),
  );

Object.assign(window, {platform, seen, film});
