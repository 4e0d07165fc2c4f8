import { projectApi } from '../../core/contracts/projects';
import { EVERY_ROLE, right } from '../support/rights/right';

const shared = { isSharedByContractors: true };

const newProject = () => ({
  name: 'Hill Top',
  lat: 18.5,
  lng: 73.8,
  startDate: '2026-01-01',
  plannedEnd: '2028-01-01',
  budget: '500000',
});

export const rights = [
  right(projectApi.list, EVERY_ROLE, () => ({}), shared),
  right(
    projectApi.read,
    EVERY_ROLE,
    ({ projectId }) => ({ id: projectId }),
    shared,
  ),
  right(projectApi.create, ['admin'], newProject),
  right(projectApi.remove, ['admin'], async ({ admin }) => ({
    id: (await admin.call(projectApi.create, newProject())).id,
  })),
  right(projectApi.update, ['admin'], ({ projectId }) => ({
    id: projectId,
    budget: '2000000',
  })),
];
