import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { afterFrame } from '../../application/afterFrame';
import { useService } from '../../application/services';
import { isApplied, type OutboxItem } from './items';
import { OUTBOX } from './outbox';

export interface Urgency {
  /** Shows a change one frame later, for what is slow to draw and is not where the user is looking. */
  shouldYield?: boolean;
}

/** A part of the outbox. A covered screen is left alone until it is seen again. */
export function useOutbox<Part>(
  select: (items: OutboxItem[]) => Part,
  { shouldYield }: Urgency = {},
): Part {
  const { state } = useService(OUTBOX);
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const redraw = shouldYield ? () => afterFrame(onChange) : onChange;
      const stops = [
        state.subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach(stop => stop());
    },
    [state, navigation, shouldYield],
  );
  return useSyncExternalStore(subscribe, () => select(state.getState().items));
}

export const useOutboxItems = (urgency?: Urgency): OutboxItem[] =>
  useOutbox(items => items, urgency);

/** What only this device has: waiting items and those set aside. */
export const useUnsentCount = (): number =>
  useOutbox(items => items.filter(item => !isApplied(item)).length);
