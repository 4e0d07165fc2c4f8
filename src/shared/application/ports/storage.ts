/** Text under keys, kept across restarts. A value must stay well under 2 MB, Android's limit. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  /** Where a store can read a range quicker than its keys one by one. */
  getUnder?(prefix: string): Promise<[key: string, text: string | null][]>;
}

/** The safest place that the device has: the keychain on a phone. */
export interface SecretStore {
  read(name: string): Promise<string | null>;
  write(name: string, secret: string): Promise<void>;
  erase(name: string): Promise<void>;
}
