import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import { Text, Touchable, type StatusTone } from '../../../shared/ui';
import { PIN_SIDE, type PinGroup } from '../application/pins';

const RINGS: Record<StatusTone, string> = {
  waiting: 'border-on-waiting bg-waiting',
  moving: 'border-on-moving bg-moving',
  done: 'border-on-done bg-done',
  problem: 'border-danger bg-danger-fill',
  neutral: 'border-on-neutral bg-neutral',
};

export function PinDot({
  tone,
  isSmall,
}: {
  tone: StatusTone;
  isSmall?: boolean;
}): ReactElement {
  return (
    <View
      className={`rounded-full ${isSmall ? 'h-3.5 w-3.5 border-2' : 'h-6 w-6 border-[3px]'} ${RINGS[tone]}`}
    />
  );
}

interface Props {
  group: PinGroup;
  onPress?(ids: string[]): void;
}

export function Pin({ group: { x, y, pins }, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isGroup = pins.length > 1;
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      role={onPress ? 'button' : 'img'}
      aria-label={
        isGroup ? t('map.group', { number: pins.length }) : pins[0].label
      }
      onPress={onPress && (() => onPress(pins.map(pin => pin.id)))}
      className="absolute items-center justify-center rounded-full"
      style={{
        left: x - PIN_SIDE / 2,
        top: y - PIN_SIDE / 2,
        width: PIN_SIDE,
        height: PIN_SIDE,
      }}
    >
      {isGroup ? (
        <View className="min-h-8 min-w-8 items-center justify-center rounded-full border-2 border-card bg-primary px-1">
          <Text variant="pill" tone="onAccent" maxFontSizeMultiplier={1.3}>
            {pins.length}
          </Text>
        </View>
      ) : (
        <PinDot tone={pins[0].tone} />
      )}
    </Frame>
  );
}
