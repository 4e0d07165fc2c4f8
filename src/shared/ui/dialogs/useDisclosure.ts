import { useCallback, useMemo, useState } from 'react';

export interface Disclosure<Value = true> {
  value: Value | undefined;
  isOpen: boolean;
  open: [Value] extends [true]
    ? (value?: true) => void
    : (value: Value) => void;
  close(): void;
}

/** Whether a sheet is open, and what it is open for. */
export function useDisclosure<Value = true>(): Disclosure<Value> {
  const [opened, setOpened] = useState<{ value: Value }>();
  const open = useCallback(
    (value: unknown = true) => setOpened({ value: value as Value }),
    [],
  );
  const close = useCallback(() => setOpened(undefined), []);
  return useMemo(
    () => ({ value: opened?.value, isOpen: !!opened, open, close }),
    [opened, open, close],
  );
}
