/** A BOQ item in one line. Its code may be blank. */
export const itemTitle = ({
  code,
  description,
}: {
  code: string;
  description: string;
}): string => `${code} ${description}`.trim();
