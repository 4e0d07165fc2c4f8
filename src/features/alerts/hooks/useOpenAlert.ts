import { CommonActions } from '@react-navigation/native';
import { alertApi, type Alert } from '../../../../core/contracts/alerts';
import { useNavigator } from '../../../shared/application/navigation';
import { useSlices } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { usePreference } from '../../../shared/infrastructure/preferences/preferences';
import { useWrite } from '../../../shared/infrastructure/query';
import { useDialogs } from '../../../shared/ui';

/** Marks an alert as read and shows its record, in the project that it belongs to. */
export function useOpenAlert(): (alert: Alert) => void {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const navigator = useNavigator();
  const slices = useSlices();
  const { project } = useWorkspace();
  const [, chooseProject] = usePreference('projectId');
  const markRead = useWrite(alertApi.markRead);

  return ({ id, kind, refId, projectId, projectName, isRead }) => {
    if (!isRead) {
      // Offline the record still opens, and the alert just stays unread.
      markRead({ id }).catch(() => undefined);
    }
    const link = slices.map(slice => slice.alertLinks?.[kind]).find(Boolean);
    if (!link || !project) {
      return;
    }
    if (projectId && projectId !== project.id) {
      chooseProject(projectId);
      dialogs.toast(t('alerts.switchedTo', { project: projectName }));
    }
    navigator.dispatch(
      typeof link === 'string'
        ? CommonActions.navigate(link, { id: refId })
        : CommonActions.navigate(
            'Tabs',
            { screen: link.tab, params: { section: link.section } },
            { pop: true },
          ),
    );
  };
}
