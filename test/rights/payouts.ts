import { beneficiaryApi } from '../../core/contracts/beneficiaries';
import { payoutBatchApi } from '../../core/contracts/payoutBatches';
import { payoutApi } from '../../core/contracts/payouts';
import { billingOf } from '../support/bills';
import { ACCOUNT, payoutsOf, PIN, resultSheet } from '../support/payouts';
import { payrollOf } from '../support/payroll';
import { right } from '../support/rights/right';

const forAdmins = (operation, input) => right(operation, ['admin'], input);

async function aPayment(world) {
  await billingOf(world).post({ amount: '100' });
  await payoutsOf(world).setBankDetails();
  return { projectId: world.projectId, partyId: world.partyId, amount: '100' };
}

const aQuote = async world =>
  world.admin.call(payoutApi.quote, await aPayment(world));
const aPayout = async world => payoutsOf(world).confirm(await aQuote(world));
const aBatch = async world => payoutsOf(world).batch(await aPayout(world));
const idOf = make => async world => ({ id: (await make(world)).id });

async function anUpload(world) {
  const payout = await aPayout(world);
  return {
    batchId: (await payoutsOf(world).batch(payout)).id,
    file: resultSheet(`${payout.reference},Paid,UTR1,100,`),
  };
}

async function aRun(world) {
  const site = payrollOf(world);
  await site.mark(await site.hire(), 1);
  return { id: (await site.run(1, 7)).id, method: 'cash' };
}

export const rights = [
  forAdmins(beneficiaryApi.read, async world => ({ id: world.partyId })),
  forAdmins(beneficiaryApi.set, async world => ({
    ...ACCOUNT,
    id: world.partyId,
    pin: PIN,
  })),
  forAdmins(beneficiaryApi.readPayingAccount, async () => ({})),
  forAdmins(beneficiaryApi.setPayingAccount, async () => ({
    ...ACCOUNT,
    pin: PIN,
  })),
  forAdmins(payoutApi.list, async world => ({
    projectId: world.projectId,
    partyId: world.partyId,
    batchId: (await aBatch(world)).id,
  })),
  forAdmins(payoutApi.inFlight, async world => ({
    projectId: (await aPayout(world)).projectId,
  })),
  forAdmins(payoutApi.read, idOf(aPayout)),
  forAdmins(payoutApi.quote, aPayment),
  forAdmins(payoutApi.confirm, async world => ({
    quoteId: (await aQuote(world)).id,
    pin: PIN,
  })),
  forAdmins(payoutApi.record, async world => ({
    ...(await aPayment(world)),
    method: 'cash',
    providerRef: `V-${Date.now()}`,
    pin: PIN,
  })),
  forAdmins(payoutApi.cancel, idOf(aPayout)),
  forAdmins(payoutApi.settle, async world => ({
    id: (await aPayout(world)).id,
    outcome: 'paid',
    providerRef: 'UTR1',
    pin: PIN,
  })),
  forAdmins(payoutApi.quoteRun, aRun),
  forAdmins(payoutApi.payRun, async world => {
    const run = await aRun(world);
    const { fingerprint } = await world.admin.call(payoutApi.quoteRun, run);
    return { ...run, fingerprint, providerRef: 'V-1', pin: PIN };
  }),
  forAdmins(payoutBatchApi.list, world => aBatch(world).then(() => ({}))),
  forAdmins(payoutBatchApi.read, idOf(aBatch)),
  forAdmins(payoutBatchApi.file, idOf(aBatch)),
  forAdmins(payoutBatchApi.create, async world => ({
    payoutIds: [(await aPayout(world)).id],
  })),
  forAdmins(payoutBatchApi.previewResults, anUpload),
  forAdmins(payoutBatchApi.commitResults, async world => ({
    id: (
      await world.admin.call(
        payoutBatchApi.previewResults,
        await anUpload(world),
      )
    ).id,
    pin: PIN,
  })),
];
