export const inMinutes = minutes =>
  new Date(Date.now() + minutes * 60_000).toISOString();

export const otherThan = code => (code === '000000' ? '000001' : '000000');

/** The codes of the refusals of calls made all at once. */
export async function refusalsOf(times, refuse) {
  const problems = await Promise.all(
    Array.from({ length: times }, (_, index) => refuse(index)),
  );
  return problems.map(({ code }) => code).sort();
}
