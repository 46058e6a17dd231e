module.exports = {
  dependencies: {
    // iOS reads codes with its own scanner, so ML Kit stays out of that app.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
