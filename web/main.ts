import {createElement} from 'react';
import {createRoot} from 'react-dom/client';

// Each import runs as a task of its own, so that none holds the page for long,
// and the app opens its storage while the screens load.
async function main() {
  const {platform} = await import('platform');
  await import('history');
  const {launch} = await import('app/launch');
  const getApp = launch(platform);
  await import('components');
  const {default: App} = await import('app/App');
  const root = document.getElementById('root');
  if (root) {
    createRoot(root).render(createElement(App, {getApp}));
  }
}

void main();
