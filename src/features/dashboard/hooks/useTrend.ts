import { useState } from 'react';
import type { InputOf, OutputOf } from '../../../../core/contracts/operation';
import type { trendApi } from '../../../../core/contracts/trends';
import type { Range } from '../../../../core/domain/periods';
import type { Loadable } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useProject } from '../../../shared/application/workspace';
import { useReadInView } from '../../../shared/infrastructure/query';

type TrendOperation = (typeof trendApi)[keyof typeof trendApi];

export interface Trend<Data> {
  source: Loadable<Data>;
  range: Range;
  setRange(range: Range): void;
  openReport(): void;
}

export function useTrend<Op extends TrendOperation>(
  operation: Op,
  firstRange: Range,
  template: string,
): Trend<OutputOf<Op>> {
  const { id } = useProject();
  const navigator = useNavigator();
  const [range, setRange] = useState(firstRange);
  const source = useReadInView(operation, { id, range } as InputOf<Op>);
  return {
    source,
    range,
    setRange,
    openReport: () =>
      navigator.navigate('Report', { template, ...source.data?.period }),
  };
}
