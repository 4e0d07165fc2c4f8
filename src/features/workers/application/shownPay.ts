import type { Worker } from '../../../../core/contracts/workers';

type PayValues = Partial<
  Pick<Worker, 'contractorId' | 'kind' | 'paidBy' | 'dailyWage' | 'pieceRate'>
>;

/** Drops what was entered in a pay field that has since been hidden. */
export const shownPay = (values: PayValues): PayValues => ({
  paidBy: values.contractorId ? values.paidBy : 'company',
  dailyWage: (values.kind === 'muster' && values.dailyWage) || null,
  pieceRate: (values.kind === 'piece' && values.pieceRate) || null,
});
