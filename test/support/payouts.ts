import { beneficiaryApi } from '../../core/contracts/beneficiaries';
import { companyApi } from '../../core/contracts/companies';
import { payoutBatchApi } from '../../core/contracts/payoutBatches';
import { payoutApi } from '../../core/contracts/payouts';
import { securityApi } from '../../core/contracts/security';
import { newBilling } from './bills';
import { PASSWORD } from './company';
import { csv } from './sheetFiles';

export const PIN = '482913';
export const ACCOUNT = {
  accountName: 'A Contracting Co',
  accountNumber: '00501234567891',
  bankCode: 'HDFC0001234',
};

export const resultSheet = (...rows) =>
  new File([csv('Reference,Status,UTR,Amount,Reason', ...rows)], 'results.csv');

/** Short ways to pay `world.partyId`, for an admin who has the PIN. */
export function payoutsOf({ admin, projectId, partyId }) {
  const quote = (amount, fields = {}) =>
    admin.call(payoutApi.quote, { projectId, partyId, amount, ...fields });
  const confirm = ({ id }) =>
    admin.call(payoutApi.confirm, { quoteId: id, pin: PIN });
  return {
    quote,
    confirm,
    /** Makes a pending payout. */
    send: async (amount, fields = {}) => confirm(await quote(amount, fields)),
    settle: ({ id }, outcome = 'paid') =>
      admin.call(payoutApi.settle, {
        id,
        outcome,
        providerRef: 'UTR1',
        pin: PIN,
      }),
    payCash: (amount, fields = {}) =>
      admin.call(payoutApi.record, {
        projectId,
        partyId,
        amount,
        method: 'cash',
        providerRef: crypto.randomUUID(),
        pin: PIN,
        ...fields,
      }),
    setBankDetails: (fields = {}) =>
      admin.call(beneficiaryApi.set, {
        ...ACCOUNT,
        id: partyId,
        pin: PIN,
        ...fields,
      }),
    batch: (...payouts) =>
      admin.call(payoutBatchApi.create, {
        payoutIds: payouts.map(({ id }) => id),
      }),
    bankFile: async ({ id }, format = 'csv') =>
      (await admin.send(payoutBatchApi.file, { id, format })).text(),
    readPayout: ({ id }) => admin.call(payoutApi.read, { id }),
    listPayouts: async (filter = {}) =>
      (await admin.call(payoutApi.list, filter)).items,
    async payRun({ id }, method) {
      const { fingerprint } = await admin.call(payoutApi.quoteRun, {
        id,
        method,
      });
      return admin.call(payoutApi.payRun, {
        id,
        method,
        fingerprint,
        providerRef: 'V-1',
        pin: PIN,
      });
    },
  };
}

/** A company that owes its contractor `owed`, and is ready to pay: the fee is 5 + 0.25%, 50 at most. */
export async function newPayer({ owed = '10000', ...options } = {}) {
  const billing = await newBilling(options);
  const world = { ...billing, ...payoutsOf(billing) };
  await world.admin.call(securityApi.setPin, { pin: PIN, password: PASSWORD });
  await world.admin.call(companyApi.update, {
    payoutFee: { flat: '5', pct: '0.25', cap: '50' },
  });
  await world.setBankDetails();
  return { ...world, bill: owed && (await world.post({ amount: owed })) };
}
