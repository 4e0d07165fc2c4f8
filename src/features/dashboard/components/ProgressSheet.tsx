import type { ReactElement } from 'react';
import { WorkingSheet } from '../../budget';
import {
  useProgressWorking,
  type ProgressFigure,
} from '../hooks/useProgressWorking';
import type { Standing } from '../hooks/useStanding';

interface ProgressSheetProps {
  standing: Standing;
  figure: ProgressFigure;
  onClose(): void;
}

export function ProgressSheet({
  standing,
  figure,
  onClose,
}: ProgressSheetProps): ReactElement {
  const working = useProgressWorking(standing, figure);
  return <WorkingSheet {...working} onClose={onClose} />;
}
