import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Coordinates } from '../../../shared/application/ports/location';
import { usePorts } from '../../../shared/application/services';

const RENEW_AFTER_MS = 60_000;
const GOOD_FOR_MS = 300_000;

export interface HeldFix {
  /** The place that is already known, so a mark never waits for satellites. */
  current(): Coordinates | null;
  isUnavailable: boolean;
  retry(): void;
}

/** Keeps a recent position while the screen is in front. After a failure it waits to be asked, so as not to nag for permission. */
export function useHeldFix(isWanted: boolean): HeldFix {
  const { device, locator } = usePorts();
  const held = useRef<{ place: Coordinates | null; at: number }>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const shouldSearch = isWanted && !isUnavailable;

  useFocusEffect(
    useCallback(() => {
      if (!shouldSearch) {
        return undefined;
      }
      const search = async (): Promise<void> => {
        const place = await locator.locate();
        held.current = { place, at: Date.parse(device.now()) };
        setIsUnavailable(!place);
      };
      void search();
      const timer = setInterval(search, RENEW_AFTER_MS);
      return () => clearInterval(timer);
    }, [shouldSearch, device, locator]),
  );

  return {
    current: useCallback(
      () =>
        held.current && Date.parse(device.now()) - held.current.at < GOOD_FOR_MS
          ? held.current.place
          : null,
      [device],
    ),
    isUnavailable,
    retry: () => setIsUnavailable(false),
  };
}
