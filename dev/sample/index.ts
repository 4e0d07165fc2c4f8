import { accountApi } from '../../core/contracts/accounts';
import { companyApi } from '../../core/contracts/companies';
import type { Client } from '../client';
import { confirmAddress } from '../mail';
import { createRandom } from '../random';
import { addFirms } from './firms';
import { addHistory } from './history';
import { joinByInvite, SAMPLE_PASSWORD, SAMPLE_PEOPLE } from './people';
import { addSites } from './sites';

/** Makes the sample company through the API, as its people would have, unless it is there. */
export async function seedSampleOnce(visitor: Client): Promise<void> {
  const owner = { ...SAMPLE_PEOPLE.admin, password: SAMPLE_PASSWORD };
  if (!(await visitor.send(accountApi.signUp, owner)).ok) {
    return;
  }
  console.log('Making the sample company…');
  const founder = visitor.as(await visitor.call(accountApi.signIn, owner));
  const admin = visitor.as(
    await founder.call(companyApi.create, {
      name: 'Sahyadri Builders',
      currency: 'INR',
    }),
  );
  const firms = await addFirms(admin);
  const [engineer, storekeeper, supervisor, contractor] = await Promise.all([
    joinByInvite(admin, 'engineer'),
    joinByInvite(admin, 'storekeeper'),
    joinByInvite(admin, 'supervisor'),
    joinByInvite(admin, 'contractor', firms.civil.id),
    confirmAddress(admin, owner.email),
  ]);
  const sample = {
    admin,
    engineer,
    storekeeper,
    supervisor,
    contractor,
    random: createRandom(1),
    firms,
    sites: await addSites(admin),
  };
  await addHistory(sample);
}
