import { memo, type ReactElement } from 'react';
import { Pill } from '../basics/Pill';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface Props {
  index: number;
  label: string;
  count?: number;
  isChosen: boolean;
  onChoose(index: number): void;
  onPlaced(index: number, x: number): void;
}

export const SectionTab = memo(
  ({
    index,
    label,
    count,
    isChosen,
    onChoose,
    onPlaced,
  }: Props): ReactElement => (
    <Touchable
      role="tab"
      aria-selected={isChosen}
      onPress={() => onChoose(index)}
      onLayout={({ nativeEvent: { layout } }) => {
        // In a browser a covered screen measures nothing.
        if (layout.width > 0) {
          onPlaced(index, layout.x);
        }
      }}
      className={`min-h-12 min-w-11 flex-row items-center justify-center gap-1.5 border-b-2 web:-outline-offset-2 ${isChosen ? 'border-accent' : 'border-transparent'}`}
    >
      <Text variant="label" tone={isChosen ? 'accent' : 'muted'}>
        {label}
      </Text>
      {!!count && <Pill label={String(count)} tone="moving" />}
    </Touchable>
  ),
);
