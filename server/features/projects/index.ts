import type { ServerSlice } from '../../shared/slice';
import { routes } from './handlers';

export { findProject, refuseIfClosed, todayOn } from './findProject';
export { nextNumberOn } from './nextNumberOn';
export { refuseForeign } from './refuseForeign';
export { setProjectStatus } from './setProjectStatus';
export { projects, type ProjectRow } from './tables';

export const projectsSlice: ServerSlice = { routes };
