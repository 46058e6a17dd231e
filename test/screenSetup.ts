import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 20000});

// Devices answer over real sockets, so the store changes outside `act`.
const report = console.error;
console.error = (message, ...rest) =>
  /not wrapped in act|not configured to support act/.test(message) ||
  report(message, ...rest);

// The stack navigator touches a deprecated API as it loads.
const warn = console.warn;
console.warn = (message, ...rest) =>
  /^InteractionManager has been deprecated/.test(message) ||
  warn(message, ...rest);
