import { expirePreviews } from '../../shared/sheets/previews';
import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export const boqImportSlice: ServerSlice = { routes, jobs: [expirePreviews] };
