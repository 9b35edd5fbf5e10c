const {existsSync} = require('node:fs');
const path = require('node:path');

const notOnIos = {platforms: {ios: null}};

const hasFirebaseOnIos = existsSync(
  path.join(__dirname, 'ios/Stockslip/GoogleService-Info.plist'),
);

module.exports = {
  dependencies: {
    // On iOS it reaches only Apple-certified accessories, and crashes at launch unless some are declared.
    'react-native-bluetooth-classic': notOnIos,
    // Their build phases fail without the file.
    ...(!hasFirebaseOnIos && {
      '@react-native-firebase/app': notOnIos,
      '@react-native-firebase/crashlytics': notOnIos,
    }),
  },
};
