import { serveCalls } from '../sideProcesses';
import type { PressOrder } from './paper';
import { writePdf } from './pdf/writePdf';
import { writeXlsx } from './writeXlsx';

export const print = async (order: PressOrder): Promise<Uint8Array> =>
  'pdf' in order ? writePdf(order.pdf) : writeXlsx(order.xlsx);

serveCalls(print);
