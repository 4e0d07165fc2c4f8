import type { ReactElement } from 'react';
import { View, type CellRendererProps } from 'react-native';
import type { ListLine } from './listLines';

export const CARD_GAP = 12;

type Props = CellRendererProps<ListLine<unknown>>;

/** Holds the gap under a card, which the list measures as part of its row. */
export function MeasuredCell({
  item,
  onLayout,
  onFocusCapture,
  children,
}: Props): ReactElement {
  return (
    <View
      className={'item' in item ? 'pb-3' : ''}
      {...{ onLayout, onFocusCapture }}
    >
      {children}
    </View>
  );
}

export function FixedCell({
  item,
  onFocusCapture,
  children,
}: Props): ReactElement {
  const room = 'item' in item && {
    className: 'laid-out-apart mb-3',
    style: { minHeight: item.length - CARD_GAP },
  };
  return (
    <View {...room} {...{ onFocusCapture }}>
      {children}
    </View>
  );
}
