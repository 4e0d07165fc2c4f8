import { sideProcess } from '../../server/shared/sideProcesses';

test('the death of a side process fails only the call that it was working on', async () => {
  const echo = sideProcess(
    'frailProcess',
    new URL('../support/frailProcess.ts', import.meta.url).href,
  );

  const outcomes = await Promise.all(
    ['first', 'SIGABRT', 'SIGKILL', 'last'].map(word =>
      echo(word).catch(error => error.message),
    ),
  );

  expect(outcomes).toEqual([
    'first',
    'fileTooHeavy',
    'A side process ended: SIGKILL',
    'last',
  ]);
});
