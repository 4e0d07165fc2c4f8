import { useMemo, type ReactElement, type ReactNode } from 'react';
import { projectApi } from '../../../core/contracts/projects';
import { createFormats } from '../../../core/locales/formats';
import { FormatsContext } from '../../shared/application/formats';
import { usePorts } from '../../shared/application/services';
import { useTranslation } from '../../shared/application/translation';
import {
  WorkspaceContext,
  type Workspace,
} from '../../shared/application/workspace';
import { usePreference } from '../../shared/infrastructure/preferences/preferences';
import { useWholeList } from '../../shared/infrastructure/query';
import { Loaded, Screen, ScrollBody } from '../../shared/ui';
import { useFreshUser } from './useFreshUser';
import { useToday } from './useToday';

export function WorkspaceProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { device } = usePorts();
  const { language } = useTranslation().i18n;
  const user = useFreshUser();
  const projectList = useWholeList(projectApi.list, user?.company ? {} : null);
  const projects = projectList.data;
  const [projectId] = usePreference('projectId');
  const project = projects?.find(({ id }) => id === projectId) ?? projects?.[0];
  const timeZone = project?.timeZone ?? device.timeZone();
  const currency = user?.company?.currency ?? 'XXX';
  const locale = device.locale().startsWith(language)
    ? device.locale()
    : language;
  const today = useToday(timeZone);

  const formats = useMemo(
    () =>
      createFormats({
        locale,
        numberLocale: device.locale(),
        currency,
        timeZone,
      }),
    [locale, device, currency, timeZone],
  );
  const workspace = useMemo((): Workspace | null => {
    const role = user?.role;
    return role && projects && !user.isPlaceInDoubt
      ? {
          user,
          role,
          currency,
          projects,
          project,
          today,
          can: ({ access }) =>
            typeof access === 'string' || access.includes(role),
        }
      : null;
  }, [user, currency, projects, project, today]);

  if (user?.company && !projects) {
    return (
      <Screen>
        <ScrollBody isNarrow>
          <Loaded source={projectList}>{() => null}</Loaded>
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <FormatsContext value={formats}>
      <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
    </FormatsContext>
  );
}
