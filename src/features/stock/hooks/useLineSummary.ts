import { useTranslation } from '../../../shared/application/translation';

const NAMED_LINES = 2;

/** Names a document by its first materials. */
export function useLineSummary(): (
  lines: readonly { materialName: string }[],
) => string {
  const { t } = useTranslation();
  return lines => {
    const names = lines
      .slice(0, NAMED_LINES)
      .map(line => line.materialName)
      .join(', ');
    return lines.length > NAMED_LINES
      ? t('stock.andMore', { names, count: lines.length - NAMED_LINES })
      : names;
  };
}
