import { documentApi } from '../../../core/contracts/documents';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { printBill } from './printBill';
import { printDebitNote } from './printDebitNote';
import { printPayoutAdvice } from './printPayoutAdvice';
import { printStockSlip } from './printStockSlip';
import { printWageSlips } from './printWageSlips';
import { printWorkOrder } from './printWorkOrder';

export const documentsSlice: ServerSlice = {
  routes: [
    handle(documentApi.bill, printBill),
    handle(documentApi.workOrder, printWorkOrder),
    handle(documentApi.debitNote, printDebitNote),
    handle(documentApi.payout, printPayoutAdvice),
    handle(documentApi.stockMovement, printStockSlip),
    handle(documentApi.wageSlips, printWageSlips),
  ],
};
