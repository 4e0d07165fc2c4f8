import type { BoqItem } from '../../../../core/contracts/boq';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useSearchedList,
  type SearchedList,
} from '../../../shared/application/search';
import { useBoqItems } from './useBoqItems';

interface BoqViewModel {
  items: SearchedList<BoqItem>;
  openItem(item: BoqItem): void;
  openImport(): void;
}

const searchTextOf = ({ code, description, section }: BoqItem): string =>
  `${code} ${description} ${section ?? ''}`;

export function useBoq(): BoqViewModel {
  const navigator = useNavigator();
  return {
    items: useSearchedList(useBoqItems(), searchTextOf),
    openItem: ({ id }) => navigator.navigate('BoqItem', { id }),
    openImport: () => navigator.navigate('BoqImport'),
  };
}
