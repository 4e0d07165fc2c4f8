import type { ReactElement, ReactNode } from 'react';
import type { Loadable } from '../../application/loadable';
import { ProblemNotice } from './ProblemNotice';
import { Spinner } from './Spinner';

interface Props<Data> {
  source: Loadable<Data>;
  children(data: Data): ReactNode;
}

/** Data that is already here stays on screen when a refresh fails. */
export function Loaded<Data>({
  source: { data, problem, refresh },
  children,
}: Props<Data>): ReactElement {
  return (
    <>
      <ProblemNotice problem={problem} onRetry={refresh} />
      {data === undefined ? !problem && <Spinner /> : children(data)}
    </>
  );
}
