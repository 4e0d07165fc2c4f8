import type { Ports } from '../application/ports';

const FORM_LIFETIME_MS = 7 * 86_400_000;

// A version 7 UUID starts with the time at which it was made.
const timeOf = (id: string): number =>
  parseInt(id.replace('-', '').slice(0, 12), 16);

/** Frees the photos of forms that were never saved. One that anything stored names, for any user, stays. */
export async function forgetAbandonedPhotos({
  photoStore,
  storage,
  device,
}: Pick<Ports, 'photoStore' | 'storage' | 'device'>): Promise<void> {
  const now = Date.parse(device.now());
  const old = (await photoStore.ids()).filter(
    id => now - timeOf(id) > FORM_LIFETIME_MS,
  );
  if (old.length === 0) {
    return;
  }
  const stored = Object.values(
    await storage.getMany(await storage.getAllKeys()),
  );
  for (const id of old) {
    if (!stored.some(text => text?.includes(id))) {
      await photoStore.remove(id);
    }
  }
}
