import type { ServerSlice } from '../../shared/slice';
import { listeners } from './erasure';
import { routes } from './handlers';

export { beneficiaryErased } from './erasure';
export { readBeneficiaries, readPayingAccount } from './queries';
export { openAccount } from './seal';

export const beneficiariesSlice: ServerSlice = { routes, listeners };
