import { partyApi } from '../../../core/contracts/parties';
import { SITE_MANAGERS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export { PartyField } from './components/PartyField';
export { useFirms } from './hooks/useFirms';

export const partiesSlice: AppSlice = {
  sections: [
    {
      tab: 'Site',
      key: 'parties',
      label: 'parties.title',
      order: 50,
      roles: SITE_MANAGERS,
      component: onDemand(
        () => import('./screens/PartiesScreen'),
        'PartiesScreen',
      ),
    },
  ],
  offlineReads: [
    {
      operation: partyApi.list,
      input: () => ({ firmsOnly: true }),
      isWholeList: true,
    },
  ],
};
