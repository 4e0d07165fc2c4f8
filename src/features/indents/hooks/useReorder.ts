import { alertApi } from '../../../../core/contracts/alerts';
import { indentApi } from '../../../../core/contracts/indents';
import { useNavigator } from '../../../shared/application/navigation';
import { usePreference } from '../../../shared/infrastructure/preferences/preferences';
import { useAction, useWrite } from '../../../shared/infrastructure/query';

/** Drafts an indent and opens it. An alert's material may be in another project. */
export function useReorder(
  materialId: string,
  alertId?: string,
): { isBusy: boolean; onPress(): void } {
  const navigator = useNavigator();
  const action = useAction();
  const [, chooseProject] = usePreference('projectId');
  const reorder = useWrite(indentApi.reorder);
  const markRead = useWrite(alertApi.markRead);
  return {
    isBusy: action.isBusy,
    onPress: () =>
      action.run(async () => {
        const { id, projectId } = await reorder({ id: materialId });
        if (alertId) {
          await markRead({ id: alertId });
        }
        chooseProject(projectId);
        navigator.navigate('Indent', { id });
      }),
  };
}
