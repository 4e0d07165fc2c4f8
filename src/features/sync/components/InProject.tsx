import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Awaiting } from '../../../shared/application/awaiting';
import {
  useWorkspace,
  WorkspaceContext,
} from '../../../shared/application/workspace';

/** An item may come from another project than the one in the switcher. */
export function InProject({
  id,
  children,
}: {
  id: string;
  children: ReactNode;
}): ReactElement {
  const current = useWorkspace();
  const workspace = useMemo(
    () => ({
      ...current,
      project: current.projects.find(each => each.id === id) ?? current.project,
    }),
    [current, id],
  );
  return (
    <WorkspaceContext value={workspace}>
      <Awaiting>{children}</Awaiting>
    </WorkspaceContext>
  );
}
