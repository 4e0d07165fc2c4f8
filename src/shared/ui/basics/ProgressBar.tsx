import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Decimal } from '../../../../core/domain/decimal';
import { useTranslation } from '../../application/translation';

interface Props {
  percent: number | Decimal;
  label?: string;
  isThin?: boolean;
}

export function ProgressBar({ percent, label, isThin }: Props): ReactElement {
  const { t } = useTranslation();
  const filled = Math.min(100, Math.max(0, Number(percent) || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('ui.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filled)}
      className={`w-full overflow-hidden rounded-full bg-input/20 ${isThin ? 'h-2' : 'h-3'}`}
    >
      <View
        className="h-full rounded-full bg-accent"
        style={{ width: `${filled}%` }}
      />
    </View>
  );
}
