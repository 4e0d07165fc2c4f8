import { sideProcess } from '../sideProcesses';
import type { parseTable } from './parseTable';

export const readTable = sideProcess<typeof parseTable>(
  'tableProcess',
  import.meta.url,
);
