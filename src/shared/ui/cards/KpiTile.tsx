import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { FittedFigure } from './FittedFigure';

interface Props {
  icon: LucideIcon;
  value: string;
  caption: string;
  hint?: string;
  onPress?(): void;
}

export function KpiTile({
  icon,
  value,
  caption,
  hint,
  onPress,
}: Props): ReactElement {
  const box =
    'laid-out-when-near grow gap-3 rounded-2xl border border-line bg-card p-[16px]';
  const content = (
    <>
      <View className="flex-row items-center justify-between">
        <IconTile icon={icon} />
        {onPress && <Icon icon={ChevronRight} size={16} tone="muted" />}
      </View>
      <View>
        <FittedFigure variant="title" text={value} />
        <Text tone="muted">{caption}</Text>
        {!!hint && (
          <Text variant="caption" tone="muted" className="mt-1">
            {hint}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={`${box} web:hover:border-input`}>
      {content}
    </Touchable>
  ) : (
    <View role="group" aria-label={caption} className={box}>
      {content}
    </View>
  );
}
