/** @param {'ios' | 'android'} phone */
const project = (phone) => ({
  preset: `jest-expo/${phone}`,
  displayName: phone,
  // The server, the pure rules and the browser tests run under Node's own runner.
  testMatch: ['<rootDir>/src/**/*.test.js'],
  testPathIgnorePatterns: [
    '/src/services/(contract|weather)/',
    phone === 'ios' ? '.android.test.js' : '.ios.test.js',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/e2e/phone/nativeModules.js'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^react-native-gesture-handler/(ReanimatedSwipeable)$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/$1',
    '^react-native-(draggable-flatlist|gesture-handler)$': '<rootDir>/node_modules/react-native-$1/src/index',
  },
});

export default { projects: [project('ios'), project('android')], testTimeout: 300_000 };
