import { afterEach, beforeEach } from '@jest/globals';
import { cleanupAsync, configure } from '@testing-library/react-native';

// A screen is compiled when it first opens, which takes seconds with a cold cache.
configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, so not every update can be inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The app lives as long as its process, so its cache and retry timers are ended here.
const timers = new Set();
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = start(...args);
    timers.add(timer);
    return timer;
  };
}

afterEach(async () => {
  await cleanupAsync();
  timers.forEach(clearTimeout);
  timers.clear();
});
