import {Page} from 'components';

export const DevicesScreen = () => <Page>{null}</Page>;
