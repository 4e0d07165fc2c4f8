import { partyApi, type Party } from '../../../../core/contracts/parties';
import {
  useSearchedList,
  type SearchedList,
} from '../../../shared/application/search';
import { useWorkspace } from '../../../shared/application/workspace';
import { useFirms } from './useFirms';

interface PartiesViewModel {
  parties: SearchedList<Party>;
  isEditable: boolean;
}

const nameOf = (party: Party): string => party.name;

export const useParties = (): PartiesViewModel => ({
  parties: useSearchedList(useFirms(), nameOf),
  isEditable: useWorkspace().can(partyApi.update),
});
