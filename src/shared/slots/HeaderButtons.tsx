import type { ReactElement } from 'react';
import { isForRole, useSlices } from '../application/slice';
import { useWorkspace } from '../application/workspace';

export function HeaderButtons(): ReactElement[] {
  const { role } = useWorkspace();
  return useSlices()
    .flatMap(slice => slice.headerButtons ?? [])
    .filter(button => isForRole(button, role))
    .sort((a, b) => a.order - b.order)
    .map(({ order, component: HeaderButton }) => <HeaderButton key={order} />);
}
