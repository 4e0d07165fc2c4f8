import { expirePreviews } from '../../shared/sheets/previews';
import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export { BOQ_TABLE } from './boqTable';
export { readBill } from './readBoq';

export const boqImportSlice: ServerSlice = { routes, jobs: [expirePreviews] };
