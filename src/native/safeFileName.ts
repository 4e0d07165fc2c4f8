// File systems allow 255 bytes, and a Devanagari letter takes three.
const MAX_STEM_BYTES = 240;

/** Keeps a name in any script, without what a path can't hold. */
export function safeFileName(fileName: string): string {
  const cleaned = fileName.replace(/[\\/:*?"<>|\p{Cc}]/gu, '-');
  const extension = /\.\w{1,8}$/.exec(cleaned)?.[0] ?? '';
  let stem = '';
  for (const letter of cleaned.slice(0, cleaned.length - extension.length)) {
    if (new TextEncoder().encode(stem + letter).length > MAX_STEM_BYTES) {
      break;
    }
    stem += letter;
  }
  return stem + extension;
}
