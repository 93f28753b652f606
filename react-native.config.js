module.exports = {
  dependencies: {
    // It embeds ML Kit, which uploads usage metrics. iOS scans with AVFoundation.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    // Android blurs with React Native's own filter style.
    '@sbaiahmed1/react-native-blur': { platforms: { android: null } },
  },
};
