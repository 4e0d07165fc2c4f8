import type { QualityGrade } from '../../../../core/domain/stock';
import { useTranslation } from '../../../shared/application/translation';
import type { PillProps, StatusTone } from '../../../shared/ui';

const TONES: Record<QualityGrade, StatusTone> = {
  A: 'done',
  B: 'waiting',
  reject: 'problem',
};

export function useGradePill(): (grade: QualityGrade) => PillProps {
  const { t } = useTranslation();
  return grade => ({ label: t(`stock.grades.${grade}`), tone: TONES[grade] });
}
