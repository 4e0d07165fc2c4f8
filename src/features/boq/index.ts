import { boqApi } from '../../../core/contracts/boq';
import { SITE_MANAGERS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export { BoqItemField } from './components/BoqItemField';
export { BoqItemPicker } from './components/BoqItemPicker';
export { BoqItemSheet } from './components/BoqItemSheet';
export { BoqItemSummary } from './components/BoqItemSummary';
export {
  useBoqItem,
  useBoqItems,
  useServerItem,
  useServerItems,
} from './hooks/useBoqItems';

export const boqSlice: AppSlice = {
  sections: [
    {
      tab: 'Site',
      key: 'boq',
      label: 'boq.title',
      order: 10,
      roles: SITE_MANAGERS,
      component: onDemand(() => import('./screens/BoqScreen'), 'BoqScreen'),
    },
  ],
  offlineReads: [
    {
      operation: boqApi.list,
      input: ({ projectId }) => ({ projectId }),
      isWholeList: true,
    },
  ],
};
