import { randomUUID } from 'node:crypto';
import { accountApi } from '../../core/contracts/accounts';
import { boqApi } from '../../core/contracts/boq';
import { companyApi } from '../../core/contracts/companies';
import { inviteApi } from '../../core/contracts/members';
import { partyApi } from '../../core/contracts/parties';
import { projectApi } from '../../core/contracts/projects';
import { addDays, dayIn } from '../../core/domain/calendar';
import { createClient } from '../../dev/client';

export const PASSWORD = 'a long test password';
export const TIME_ZONE = 'Asia/Kolkata';

export const today = () => dayIn(TIME_ZONE, new Date().toISOString());
export const daysAgo = days => addDays(today(), -days);
export const newEmail = () => `${randomUUID()}@firm.example`;
export const visitor = (url = process.env.TEST_SERVER_URL) => createClient(url);

/** A client that also knows its `user`, `accessToken` and `refreshToken`. */
export const signedIn = (client, tokens) => ({
  ...client.as(tokens),
  ...tokens,
});

export async function signUp(name = 'Asha Rao', client = visitor()) {
  return signedIn(
    client,
    await client.call(accountApi.signUp, {
      name,
      email: newEmail(),
      password: PASSWORD,
    }),
  );
}

/** A new company with its admin and one project. */
export async function newCompany({
  currency = 'INR',
  client = visitor(),
  ...projectFields
} = {}) {
  const founder = await signUp('Asha Rao', client);
  const admin = signedIn(
    client,
    await founder.call(companyApi.create, { name: 'Rao Builders', currency }),
  );
  const project = await admin.call(projectApi.create, {
    name: 'Lake View',
    lat: 18.52,
    lng: 73.85,
    startDate: daysAgo(400),
    plannedEnd: daysAgo(-200),
    budget: '1000000',
    timeZone: TIME_ZONE,
    ...projectFields,
  });
  return companyOf(admin, project, client);
}

/**
 * Short ways to add to a company that exists.
 * @public The benchmarks load it by path.
 */
export function companyOf(admin, project, client) {
  return {
    admin,
    project,
    projectId: project.id,
    companyId: project.companyId,
    addParty: (fields = {}) =>
      admin.call(partyApi.create, {
        type: 'contractor',
        name: 'Contractor A',
        ...fields,
      }),
    addBoqItem: (fields = {}) =>
      admin.call(boqApi.create, {
        projectId: project.id,
        code: 'C1',
        description: 'Concrete',
        unit: 'm³',
        plannedQty: '100',
        rate: '50',
        ...fields,
      }),
    async addMember(role, partyId = undefined) {
      const newcomer = await signUp(`The ${role}`, client);
      const { code } = await admin.call(inviteApi.create, {
        email: newcomer.user.email,
        role,
        partyId,
      });
      return signedIn(client, await newcomer.call(inviteApi.accept, { code }));
    },
  };
}
