import { configure } from '@testing-library/react-native';

// Screens wait for a real server, which hashes passwords and shares the CPU with the other test workers.
configure({ asyncUtilTimeout: 15_000 });

// The app runs on real timers, such as the one with which a list renders its next rows, and no test can wrap them in
// act(). The testing library still turns this flag on for the duration of each act().
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
