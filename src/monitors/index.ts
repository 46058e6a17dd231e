export {
  askToNotify,
  clearAlert,
  openAlertOf,
  quietly,
  raiseAlert,
} from './alerts';
