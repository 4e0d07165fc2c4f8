import { XMLBuilder } from 'fast-xml-parser';
import { isBic, isIbanShaped, isIfsc } from '../../../core/domain/bankAccount';
import { totalOf } from '../../../core/domain/money';
import type { BankBatch } from '../../shared/ports/payoutRail';

const NAMESPACE = 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.09';
const NOT_PROVIDED = 'NOTPROVIDED';
const LONGEST_NAME = 140;

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  format: true,
});

/** A company's name, unlike an account's, was never checked against the schema's limits. */
const fitName = (name: string): string =>
  [...name.replace(/[\p{Cc}\uFFFE\uFFFF]/gu, ' ')]
    .slice(0, LONGEST_NAME)
    .join('');

const account = (number: string): object => ({
  Id: isIbanShaped(number) ? { IBAN: number } : { Othr: { Id: number } },
});

const bank = (code: string): object =>
  isBic(code)
    ? { BICFI: code }
    : {
        ClrSysMmbId: {
          ...(isIfsc(code) && { ClrSysId: { Cd: 'INFSC' } }),
          MmbId: code,
        },
      };

/** An ISO 20022 customer credit transfer initiation. The schema fixes the order of the keys. */
export function writePain001(batch: BankBatch): string {
  const { reference, currency, transfers, payingAccount } = batch;
  const payer = {
    Nm: payingAccount?.accountName ?? fitName(batch.companyName),
  };
  const totals = {
    NbOfTxs: transfers.length,
    CtrlSum: totalOf(
      transfers.map(({ amount }) => amount),
      currency,
    ),
  };
  return builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    Document: {
      '@xmlns': NAMESPACE,
      CstmrCdtTrfInitn: {
        GrpHdr: {
          MsgId: reference,
          CreDtTm: batch.createdAt,
          ...totals,
          InitgPty: payer,
        },
        PmtInf: {
          PmtInfId: reference,
          PmtMtd: 'TRF',
          ...totals,
          ReqdExctnDt: { Dt: batch.date },
          Dbtr: payer,
          DbtrAcct: account(payingAccount?.accountNumber ?? NOT_PROVIDED),
          DbtrAgt: {
            FinInstnId: payingAccount
              ? bank(payingAccount.bankCode)
              : { Othr: { Id: NOT_PROVIDED } },
          },
          ChrgBr: 'DEBT',
          CdtTrfTxInf: transfers.map(({ beneficiary, ...transfer }) => ({
            PmtId: { EndToEndId: transfer.reference },
            Amt: { InstdAmt: { '@Ccy': currency, '#text': transfer.amount } },
            CdtrAgt: { FinInstnId: bank(beneficiary.bankCode) },
            Cdtr: { Nm: beneficiary.accountName },
            CdtrAcct: account(beneficiary.accountNumber),
            RmtInf: { Ustrd: transfer.reference },
          })),
        },
      },
    },
  });
}
