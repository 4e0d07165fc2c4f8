import { serveCalls } from '../sideProcesses';
import { parseTable } from './parseTable';

serveCalls(parseTable);
