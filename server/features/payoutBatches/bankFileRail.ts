import Papa from 'papaparse';
import type { BankBatch, PayoutRail } from '../../shared/ports/payoutRail';
import { writePain001 } from './writePain001';

const writeCsv = ({
  transfers,
  currency,
  date,
  payingAccount,
}: BankBatch): string =>
  Papa.unparse(
    transfers.map(({ reference, amount, beneficiary }) => ({
      Reference: reference,
      'Beneficiary name': beneficiary.accountName,
      'Account number': beneficiary.accountNumber,
      'Bank code': beneficiary.bankCode,
      Amount: amount,
      Currency: currency,
      'Payment date': date,
      'Debit account': payingAccount?.accountNumber,
    })),
    { escapeFormulae: true },
  );

const FORMATS = {
  csv: { mediaType: 'text/csv; charset=utf-8', write: writeCsv },
  xml: { mediaType: 'application/xml; charset=utf-8', write: writePain001 },
};

/** Works with any bank that takes a bulk-payment file. */
export const bankFileRail: PayoutRail = {
  writeFile: (batch, format) => ({
    fileName: `${batch.reference}.${format}`,
    mediaType: FORMATS[format].mediaType,
    content: FORMATS[format].write(batch),
  }),
};
