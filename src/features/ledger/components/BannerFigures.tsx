import Big from 'big.js';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Decimal } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { Text } from '../../../shared/ui';

interface BannerFigure {
  label: string;
  amount: Decimal;
  /** Unless given, a figure shows when it is not zero. */
  isShown?: boolean;
}

export function BannerFigures({
  figures,
}: {
  figures: BannerFigure[];
}): ReactNode {
  const formats = useFormats();
  const shown = figures.filter(
    ({ amount, isShown }) => isShown ?? !Big(amount).eq(0),
  );
  return (
    shown.length > 0 && (
      <View className="flex-row flex-wrap gap-x-6 gap-y-3 border-t border-on-accent/30 pt-4 lg:gap-x-12">
        {shown.map(({ label, amount }) => (
          <View key={label} className="min-w-32 gap-0.5">
            <Text variant="caption" tone="onAccent">
              {label}
            </Text>
            <Text variant="rowTitle" tone="onAccent" isFigure>
              {formats.money(amount)}
            </Text>
          </View>
        ))}
      </View>
    )
  );
}
