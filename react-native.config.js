module.exports = {
  dependencies: {
    // iOS reads codes with its own scanner, so ML Kit stays out of that app.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
    // On iOS it only holds the app for half a minute.
    'react-native-background-actions': {platforms: {ios: null}},
  },
};
