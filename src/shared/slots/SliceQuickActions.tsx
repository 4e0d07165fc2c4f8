import type { ReactElement } from 'react';
import { Awaiting } from '../application/awaiting';
import { isForRole, useSlices, type QuickAction } from '../application/slice';
import { useTranslation } from '../application/translation';
import { useWorkspace } from '../application/workspace';
import { QuickActions, useDisclosure } from '../ui';

export function SliceQuickActions(): ReactElement {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const chosen = useDisclosure<QuickAction>();
  const actions = useSlices()
    .flatMap(slice => slice.quickActions ?? [])
    .filter(action => isForRole(action, role))
    .map(action => ({
      label: t(action.label),
      icon: action.icon,
      onPress: () => chosen.open(action),
    }));
  return (
    <>
      <QuickActions actions={actions} />
      <Awaiting>
        {chosen.value && <chosen.value.Sheet onClose={chosen.close} />}
      </Awaiting>
    </>
  );
}
