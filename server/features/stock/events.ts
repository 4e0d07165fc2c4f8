import { defineEvent } from '../../shared/events';
import type { MovementRow } from './tables';

export type AcceptedDelivery = Pick<
  MovementRow,
  'id' | 'materialId' | 'qty' | 'capturedAt'
>;

/** Told after they are written, with their materials locked. */
export const deliveriesAccepted =
  defineEvent<AcceptedDelivery[]>('deliveriesAccepted');

/** Told before a receipt is cancelled or replaced, with its row and its material locked. A listener refuses by throwing. */
export const receiptCancelled = defineEvent<MovementRow>('receiptCancelled');
