import { Children, useDeferredValue, type ReactNode } from 'react';

interface Props {
  /** How many of the first children start in sight. */
  after?: number;
  children: ReactNode;
}

/** What starts out of sight is drawn just after the first frame, which then comes sooner. */
export function BelowTheFold({ after = 0, children }: Props): ReactNode {
  const all = Children.toArray(children);
  const isWhole = useDeferredValue(
    true,
    all.length > after ? false : undefined,
  );
  return isWhole ? all : all.slice(0, after);
}
