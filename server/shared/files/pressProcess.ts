import { writePdf } from './pdf/writePdf';
import type { PressAnswer, PressOrder } from './press';
import { writeXlsx } from './writeXlsx';

async function answer(number: number, order: PressOrder): Promise<void> {
  const [outcome] = await Promise.allSettled([
    'pdf' in order ? writePdf(order.pdf) : writeXlsx(order.xlsx),
  ]);
  process.send?.({ number, outcome } satisfies PressAnswer);
}

process.on(
  'message',
  ({ number, order }: { number: number; order: PressOrder }) =>
    void answer(number, order),
);
process.once('disconnect', () => process.exit());
