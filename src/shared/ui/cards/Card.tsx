import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../basics/Icon';
import { Pill, type PillProps } from '../basics/Pill';
import { PressArea } from '../basics/PressArea';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

const BOX =
  'laid-out-when-near grow gap-4 overflow-hidden rounded-2xl border border-line bg-card p-[16px] web:overflow-clip lg:p-[20px]';

interface Props {
  title?: string;
  pill?: PillProps;
  onPress?(): void;
  children?: ReactNode;
}

export function Card({ title, pill, onPress, children }: Props): ReactElement {
  const box = onPress ? `${BOX} web:hover:border-input` : BOX;
  if (onPress && !title) {
    return (
      <Touchable onPress={onPress} className={box}>
        {pill && <Pill {...pill} />}
        {children}
      </Touchable>
    );
  }
  const Head = onPress ? Touchable : View;
  return (
    <PressArea onPress={onPress} className={box}>
      {(!!title || pill) && (
        <Head
          onPress={onPress}
          className="flex-row items-center gap-2 rounded-md"
        >
          <View className="flex-1 flex-row flex-wrap items-start gap-2">
            {!!title && (
              <Text
                role="heading"
                aria-level={2}
                variant="cardTitle"
                className="shrink grow basis-32"
              >
                {title}
              </Text>
            )}
            {pill && <Pill {...pill} />}
          </View>
          {onPress && <Icon icon={ChevronRight} tone="muted" />}
        </Head>
      )}
      {children}
    </PressArea>
  );
}
