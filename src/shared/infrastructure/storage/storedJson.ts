import type { KeyValueStore } from '../../application/ports/storage';

export const keysUnder = async (
  storage: KeyValueStore,
  prefix: string,
): Promise<string[]> =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

export const entriesUnder = async (
  storage: KeyValueStore,
  prefix: string,
): Promise<[key: string, text: string | null][]> =>
  storage.getUnder?.(prefix) ??
  Object.entries(await storage.getMany(await keysUnder(storage, prefix)));

/** Undefined for damaged text, which must not keep the app from starting. */
export function readJson<Value>(text?: string | null): Value | undefined {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

export function readFormat<Value extends { format: number }>(
  text: string | null,
  format: Value['format'],
): Value | undefined {
  const value = readJson<Value>(text);
  return value?.format === format ? value : undefined;
}
