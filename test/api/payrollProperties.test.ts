import Big from 'big.js';
import fc from 'fast-check';
import { companyApi } from '../../core/contracts/companies';
import { projectApi } from '../../core/contracts/projects';
import { newCompany } from '../support/company';
import { payrollOf } from '../support/payroll';
import { anyStep, LAST_DAY, newWageModel, total } from '../support/wageModel';

async function checkWorker(site, model, worker, digits) {
  const lines = await model.linesOf(worker);
  const added = figure => total(lines.map(line => line[figure]));
  for (const { gross, incentives, arrears, advanceRecovery, net } of lines) {
    expect(net).toBe(
      total([gross, incentives, arrears])
        .minus(advanceRecovery)
        .toFixed(digits),
    );
    expect(Number(net)).toBeGreaterThanOrEqual(0);
  }

  // All that is left is an overpayment, and each run may have rounded by half a coin.
  const { unrun, advanceOutstanding } = await site.earnings(worker);
  const posted = total(['gross', 'incentives', 'arrears'].map(added));
  const coinsOut = posted
    .plus(unrun)
    .minus(model.earnedBy(worker))
    .abs()
    .times(10 ** digits);
  expect(Number(unrun)).toBeLessThanOrEqual(0);
  expect(coinsOut.toNumber()).toBeLessThanOrEqual(model.runIds.length / 2);

  const { balance, advanceNotYetDue } = await site.standing(worker);
  const advanceDue = Big(advanceOutstanding).minus(advanceNotYetDue);
  expect(advanceOutstanding).toBe(
    total(worker.advances).minus(added('advanceRecovery')).toFixed(digits),
  );
  expect(advanceDue.toNumber()).toBeGreaterThanOrEqual(0);
  expect(balance).toBe(added('net').minus(advanceDue).toFixed(digits));
}

test.each([
  ['JPY', 0],
  ['INR', 2],
  ['KWD', 3],
])(
  'in %s, all that is earned is paid once, no net is negative and ledgers agree with runs',
  async (currency, digits) => {
    const { admin, project, addBoqItem } = await newCompany({ currency });
    const steps = fc.array(anyStep(digits), { minLength: 40, maxLength: 50 });
    await fc.assert(
      fc.asyncProperty(
        steps,
        fc.constantFrom('100', '40'),
        async (history, recoveryCapPct) => {
          await admin.call(companyApi.update, { recoveryCapPct });
          const { id: projectId } = await admin.call(
            projectApi.create,
            project,
          );
          const site = {
            admin,
            addBoqItem: () => addBoqItem({ projectId }),
            ...payrollOf({ admin, projectId }),
          };
          const model = await newWageModel(site);
          for (const step of [
            ...history,
            { action: 'run', on: 1, until: LAST_DAY },
          ]) {
            await model.take(step);
          }
          for (const worker of model.crew) {
            await checkWorker(site, model, worker, digits);
          }
        },
      ),
      {
        numRuns: 4,
        seed: fc.readConfigureGlobal().seed + digits,
        endOnFailure: true,
      },
    );
  },
  120_000,
);
