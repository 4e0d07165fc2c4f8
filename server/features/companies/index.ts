import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export { readCompany } from './readCompany';

export const companiesSlice: ServerSlice = { routes };
