import { dashboardApi } from '../../../core/contracts/dashboard';
import { handle, type Route } from '../../shared/http/route';
import { findProject, todayOn } from '../projects';
import { progressFigures } from './progressFigures';

export const routes: Route[] = [
  handle(dashboardApi.read, async (context, { id }) => {
    const project = await findProject(context, id);
    return {
      budget: context.role === 'admin' ? project.budget : null,
      ...(await progressFigures(context, id, todayOn(context, project))),
    };
  }),
];
