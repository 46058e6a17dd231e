import './src/platform/globals';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import App from './src/app/App';
import {platform} from './src/platform';

// Made now rather than on first render: a tapped alert can wake the app with no screen.
const props = {platform};

AppRegistry.registerComponent(name, () => () => createElement(App, props));
