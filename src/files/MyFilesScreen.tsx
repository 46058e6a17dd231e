import {Page} from 'components';

export const MyFilesScreen = () => <Page>{null}</Page>;
