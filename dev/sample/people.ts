import { accountApi } from '../../core/contracts/accounts';
import { inviteApi } from '../../core/contracts/members';
import type { Role } from '../../core/domain/roles';
import type { Client } from '../client';
import { requestCode } from '../mail';

export const SAMPLE_PASSWORD = 'plinth-sample';
export const SAMPLE_PIN = '246810';

export const SAMPLE_PEOPLE: Record<Role, { name: string; email: string }> = {
  admin: { name: 'Meera Kulkarni', email: 'admin@sahyadri.example' },
  engineer: { name: 'Rohan Deshpande', email: 'engineer@sahyadri.example' },
  storekeeper: { name: 'Farida Sayyed', email: 'storekeeper@sahyadri.example' },
  supervisor: { name: 'Ganesh Jadhav', email: 'supervisor@sahyadri.example' },
  contractor: { name: 'Vikram Patil', email: 'contractor@sahyadri.example' },
};

export async function joinByInvite(
  admin: Client,
  role: Role,
  partyId?: string,
): Promise<Client> {
  const { name, email } = SAMPLE_PEOPLE[role];
  const invite = await admin.call(inviteApi.create, { email, role, partyId });
  const code = await requestCode(admin, email);
  const newcomer = admin.as(
    await admin.call(accountApi.signUp, {
      name,
      email,
      code,
      password: SAMPLE_PASSWORD,
    }),
  );
  return newcomer.as(
    await newcomer.call(inviteApi.accept, { code: invite.code }),
  );
}
