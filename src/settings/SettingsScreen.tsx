import {Page} from 'components';

export const SettingsScreen = () => <Page>{null}</Page>;
