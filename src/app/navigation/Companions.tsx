import { memo, useContext, type ReactElement } from 'react';
import { Awaiting } from '../../shared/application/awaiting';
import { useSlices } from '../../shared/application/slice';
import { WorkspaceContext } from '../../shared/application/workspace';
import { ownerKey } from '../../shared/infrastructure/session/session';
import { BelowTheFold } from '../../shared/ui';

export const Companions = memo((): ReactElement | null => {
  const workspace = useContext(WorkspaceContext);
  const companions = useSlices().flatMap(slice => slice.companions ?? []);
  return (
    workspace && (
      <Awaiting key={ownerKey(workspace.user)}>
        <BelowTheFold>
          {companions.map((Companion, index) => (
            <Companion key={index} />
          ))}
        </BelowTheFold>
      </Awaiting>
    )
  );
});
