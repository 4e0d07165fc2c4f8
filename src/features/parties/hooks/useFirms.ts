import { partyApi, type Party } from '../../../../core/contracts/parties';
import type { LoadableList } from '../../../shared/application/loadable';
import { useWholeList } from '../../../shared/infrastructure/query';

/** Every contractor, subcontractor and vendor, also offline. */
export const useFirms = (): LoadableList<Party> =>
  useWholeList(partyApi.list, { firmsOnly: true });
