export {MoveSheet} from './moveSheet';
export {NewSiteOffer} from './newSiteOffer';
export {NoteRow} from './noteRow';
export {sitesScreens} from './screens';
export {SitePicker} from './sitePicker';
