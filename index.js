import './src/platform/globals';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import App from './src/app/App';
import {launch} from './src/app/launch';
import {platform} from './src/platform';

// Android makes the screens anew, as when the text size changes, and the app goes on.
const props = {getApp: launch(platform)};

AppRegistry.registerComponent(name, () => () => createElement(App, props));
