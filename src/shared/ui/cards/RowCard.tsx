import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../basics/IconTile';
import { Pill, type PillProps } from '../basics/Pill';
import { PressArea } from '../basics/PressArea';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { STATUS_FILLS, type StatusTone } from '../theme/tones';

interface Props {
  title: string;
  subtitle?: string | null;
  amount?: string | null;
  pill?: PillProps;
  strip?: { tone: StatusTone; text: string };
  icon?: LucideIcon;
  onPress?(): void;
  children?: ReactNode;
}

export function RowCard({
  title,
  subtitle,
  amount,
  pill,
  strip,
  icon,
  onPress,
  children,
}: Props): ReactElement {
  const Head = onPress ? Touchable : View;
  // Text is cut short only where a press leads to the rest of it.
  const lines = onPress ? 2 : undefined;
  return (
    <PressArea
      onPress={onPress}
      className={`overflow-hidden rounded-xl border border-line bg-card ${onPress ? 'web:hover:border-input' : ''}`}
    >
      <View className="gap-3 p-[16px]">
        <Head
          onPress={onPress}
          className="flex-row items-center gap-3 rounded-md"
        >
          {icon && <IconTile icon={icon} />}
          <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
            <View className="shrink grow basis-28 gap-0.5">
              <Text variant="rowTitle" numberOfLines={lines}>
                {title}
              </Text>
              {!!subtitle && (
                <Text tone="muted" numberOfLines={lines}>
                  {subtitle}
                </Text>
              )}
            </View>
            {(!!amount || pill) && (
              <View className="max-w-full items-end gap-1">
                {!!amount && (
                  <Text isFigure variant="cardTitle" className="max-w-full">
                    {amount}
                  </Text>
                )}
                {pill && <Pill {...pill} />}
              </View>
            )}
          </View>
        </Head>
        {children}
      </View>
      {strip && (
        <View className={`px-[16px] py-2 ${STATUS_FILLS[strip.tone]}`}>
          <Text variant="pill" tone={strip.tone}>
            {strip.text}
          </Text>
        </View>
      )}
    </PressArea>
  );
}
