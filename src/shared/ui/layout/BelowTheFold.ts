import { useDeferredValue, type ReactNode } from 'react';

/** What starts out of sight is drawn just after the first frame, which then comes sooner. */
export const BelowTheFold = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => useDeferredValue(children, null);
