import { accountApi } from '../../core/contracts/accounts';
import { companyApi } from '../../core/contracts/companies';
import type { Client } from '../client';
import { requestCode } from '../mail';
import { seedSampleOnce } from '../sample';
import { SAMPLE_PASSWORD as password, SAMPLE_PEOPLE } from '../sample/people';

const PEOPLE = {
  ...SAMPLE_PEOPLE,
  newcomer: { name: 'Anil Shinde', email: 'anil@shinde.example' },
  claimant: { name: 'Leela Nair', email: 'leela@nair.example' },
};

export const emailOf = (person: keyof typeof PEOPLE = 'admin'): string =>
  PEOPLE[person].email;

async function addClaimant(visitor: Client): Promise<void> {
  const { name, email } = PEOPLE.claimant;
  await visitor
    .as(await visitor.call(accountApi.signUp, { name, email, password }))
    .call(companyApi.create, { name: 'Nair Constructions', currency: 'INR' });
  await visitor.call(accountApi.resetPassword, {
    email,
    code: await requestCode(visitor, email),
    newPassword: password,
  });
}

/** Makes everyone that a stop needs, unless they are there, and signs the admin in. */
export async function gatherPeople(visitor: Client): Promise<Client> {
  await seedSampleOnce(visitor);
  const newcomer = { ...PEOPLE.newcomer, password };
  if ((await visitor.send(accountApi.signUp, newcomer)).ok) {
    await addClaimant(visitor);
  }
  return visitor.as(
    await visitor.call(accountApi.signIn, { email: emailOf(), password }),
  );
}
