import { accountApi } from '../../../core/contracts/accounts';
import { securityApi } from '../../../core/contracts/security';
import { newCompany, PASSWORD, signUp } from '../company';

const PIN = '482913';

/** A company with a member in every role, and a second contractor who must see nothing of the first. */
export async function newWorld(
  surname,
  givenCompany = undefined,
  givenParty = undefined,
) {
  const company = givenCompany ?? (await newCompany());
  const [party, rivalParty] = await Promise.all([
    givenParty ?? company.addParty({ name: `${surname} Works` }),
    company.addParty({ name: 'Rival Works' }),
  ]);
  const [engineer, storekeeper, supervisor, contractor, rival, outsider] =
    await Promise.all([
      company.addMember('engineer'),
      company.addMember('storekeeper'),
      company.addMember('supervisor'),
      company.addMember('contractor', party.id),
      company.addMember('contractor', rivalParty.id),
      signUp('No company'),
      company.admin.call(securityApi.setPin, { pin: PIN, password: PASSWORD }),
    ]);
  await Promise.all(
    [company.admin, engineer, storekeeper, supervisor, contractor].map(person =>
      person.call(accountApi.update, {
        name: `${person.user.role} ${surname}`,
      }),
    ),
  );
  return {
    ...company,
    engineer,
    storekeeper,
    supervisor,
    contractor,
    rival,
    outsider,
    party,
    partyId: party.id,
    pin: PIN,
  };
}
