import { serveCalls } from '../../server/shared/sideProcesses';

serveCalls(async word =>
  word.startsWith('SIG')
    ? new Promise(() => process.kill(process.pid, word))
    : word,
);
