import { configure } from '@testing-library/react-native';

// Screens wait for a real server, which hashes passwords and shares the CPU with the other test workers.
configure({ asyncUtilTimeout: 15_000 });

// The app runs on real timers, such as the one with which a list renders its next rows, and no test can wrap them in
// act(). The testing library still turns this flag on for the duration of each act().
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// React captures a stack for each element that it creates, and Jest raises this limit to 100 frames.
Error.stackTraceLimit = 10;

// The preset's mock records each call, and React makes one for each component that it renders.
performance.now = Date.now;
