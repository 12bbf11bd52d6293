const ports = require('./ports.json');

// Both builds embed the bundle of e2e/index.js, so neither needs Metro.
const ENTRY_FILE = 'e2e/index.js';

module.exports = {
  testRunner: { args: { $0: 'jest', config: 'jest.config.js' }, jest: { setupTimeout: 300_000 } },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: 'build/ios/Build/Products/Release-iphonesimulator/Tandem.app',
      // A Release build requires TANDEM_API_URL; the entry file ignores it.
      build:
        'xcodebuild -workspace ../ios/Tandem.xcworkspace -scheme Tandem -configuration Release -sdk iphonesimulator ' +
        `-derivedDataPath build/ios ENTRY_FILE=${ENTRY_FILE} TANDEM_API_URL=https://unused.invalid`,
    },
    android: {
      type: 'android.apk',
      binaryPath: '../android/app/build/outputs/apk/e2e/app-e2e.apk',
      testBinaryPath: '../android/app/build/outputs/apk/androidTest/e2e/app-e2e-androidTest.apk',
      build: `cd ../android && ENTRY_FILE=${ENTRY_FILE} ./gradlew -Pdetox :app:assembleE2e :app:assembleE2eAndroidTest`,
      reversePorts: Object.values(ports),
    },
  },
  devices: {
    simulator: { type: 'ios.simulator', device: { type: process.env.DETOX_IOS_DEVICE ?? 'iPhone 17' } },
    emulator: { type: 'android.emulator', device: { avdName: process.env.DETOX_ANDROID_AVD ?? 'Pixel_9' } },
  },
  configurations: {
    ios: { app: 'ios', device: 'simulator' },
    android: { app: 'android', device: 'emulator' },
  },
};
