import { useMemo } from 'react';
import type { Material } from '../../../../core/contracts/materials';
import { sum } from '../../../../core/domain/decimal';
import { isLowStock } from '../../../../core/domain/stock';
import { useFormats } from '../../../shared/application/formats';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useSearchedList,
  type SearchedList,
} from '../../../shared/application/search';
import { useTranslation } from '../../../shared/application/translation';
import { useMaterials } from './useMaterials';
import { useMaterialTexts, type MaterialTexts } from './useMaterialTexts';
import { useRecording, type Recording } from './useRecording';

interface StockViewModel {
  /** Low stock first. */
  materials: SearchedList<Material>;
  total: { figure: string; caption: string } | null;
  texts: MaterialTexts;
  recording: Recording;
  open(material: Material): void;
  openImport(): void;
}

const nameOf = (material: Material): string => material.name;

export function useStock(): StockViewModel {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigator = useNavigator();
  const all = useMaterials();
  const { data, lowCount, value } = useMemo(() => {
    const low = all.data?.filter(isLowStock) ?? [];
    return {
      data: all.data && [...new Set([...low, ...all.data])],
      lowCount: low.length,
      value: sum(
        all.data?.map(material => material.stockValue) ?? [],
      ).toFixed(),
    };
  }, [all.data]);
  return {
    materials: useSearchedList({ ...all, data }, nameOf),
    total: data?.length
      ? {
          figure: formats.money(value),
          caption: lowCount
            ? t('stock.lowCount', { count: lowCount })
            : t('stock.noneLow'),
        }
      : null,
    recording: useRecording(),
    texts: useMaterialTexts(),
    open: ({ id }) => navigator.navigate('Material', { id }),
    openImport: () => navigator.navigate('MaterialImport'),
  };
}
