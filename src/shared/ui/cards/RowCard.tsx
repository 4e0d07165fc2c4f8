import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../basics/IconTile';
import { Pill, type PillProps } from '../basics/Pill';
import { PressArea } from '../basics/PressArea';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { STATUS_FILLS, type StatusTone } from '../theme/tones';

const FACTS = 'flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1';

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
  const figure = !!amount && (
    <Text isFigure variant="cardTitle" className="max-w-full">
      {amount}
    </Text>
  );
  const status = pill && <Pill {...pill} />;
  const facts = (
    <>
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
      {figure && status ? (
        <View className="max-w-full items-end gap-1">
          {figure}
          {status}
        </View>
      ) : (
        figure || status
      )}
    </>
  );
  const box = `rounded-xl border border-line bg-card p-4 ${onPress ? 'web:hover:border-input' : ''}`;
  const renderHead = (className: string): ReactElement =>
    icon ? (
      <Head
        onPress={onPress}
        className={`flex-row items-center gap-3 ${className}`}
      >
        <IconTile icon={icon} />
        <View className={`flex-1 ${FACTS}`}>{facts}</View>
      </Head>
    ) : (
      <Head onPress={onPress} className={`${FACTS} ${className}`}>
        {facts}
      </Head>
    );
  if (!children && !strip) {
    return renderHead(box);
  }
  return (
    <PressArea onPress={onPress} className={`gap-3 ${box}`}>
      {renderHead('rounded-md')}
      {children}
      {strip && (
        <Text
          variant="pill"
          tone={strip.tone}
          className={`-mx-4 -mb-4 mt-1 rounded-b-[11px] px-4 py-2 ${STATUS_FILLS[strip.tone]}`}
        >
          {strip.text}
        </Text>
      )}
    </PressArea>
  );
}
