import type { ComponentType, ReactElement } from 'react';
import { Awaiting } from '../application/awaiting';
import { isForRole, useSlices, type Slots } from '../application/slice';
import { useWorkspace } from '../application/workspace';

export function Slot<Name extends keyof Slots>({
  name,
  props,
}: {
  name: Name;
  props: Slots[Name];
}): ReactElement {
  const { role } = useWorkspace();
  const panels = useSlices()
    .flatMap(slice => [...(slice.panels?.[name] ?? [])])
    .filter(panel => isForRole(panel, role))
    .map(panel => panel.component as ComponentType<object>);
  return (
    <Awaiting>
      {panels.map((Panel, index) => (
        <Panel key={index} {...props} />
      ))}
    </Awaiting>
  );
}
