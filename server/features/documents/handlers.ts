import { documentApi } from '../../../core/contracts/documents';
import { handle, type Route } from '../../shared/http/route';
import { printBill } from './printBill';
import { printDebitNote } from './printDebitNote';
import { printPayoutAdvice } from './printPayoutAdvice';
import { printStockSlip } from './printStockSlip';
import { printWageSlips } from './printWageSlips';
import { printWorkOrder } from './printWorkOrder';

export const routes: Route[] = [
  handle(documentApi.bill, printBill),
  handle(documentApi.workOrder, printWorkOrder),
  handle(documentApi.debitNote, printDebitNote),
  handle(documentApi.payout, printPayoutAdvice),
  handle(documentApi.stockMovement, printStockSlip),
  handle(documentApi.wageSlips, printWageSlips),
];
