import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export const documentsSlice: ServerSlice = { routes };
