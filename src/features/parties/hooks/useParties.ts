import { partyApi, type Party } from '../../../../core/contracts/parties';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useSearchedList,
  type SearchedList,
} from '../../../shared/application/search';
import { useWorkspace } from '../../../shared/application/workspace';
import { useFirms } from './useFirms';

interface PartiesViewModel {
  parties: SearchedList<Party>;
  isEditable: boolean;
  openProfile(party: Party): void;
}

const nameOf = (party: Party): string => party.name;

export function useParties(): PartiesViewModel {
  const navigator = useNavigator();
  return {
    parties: useSearchedList(useFirms(), nameOf),
    isEditable: useWorkspace().can(partyApi.update),
    openProfile: ({ id }) => navigator.navigate('Profile', { id }),
  };
}
