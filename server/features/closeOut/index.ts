import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export const closeOutSlice: ServerSlice = { routes };
