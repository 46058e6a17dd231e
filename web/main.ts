import App from 'app/App';
import {launch} from 'app/launch';
import {platform} from 'platform';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';

const root = document.getElementById('root');
if (root) {
  createRoot(root).render(createElement(App, {getApp: launch(platform)}));
}
