import { pieceWorkApi, pieceWorkKind } from '../../../core/contracts/pieceWork';
import { MUSTER_READERS } from '../../../core/contracts/workers';
import { showQueued } from '../../shared/application/queuedKinds';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export const pieceWorkSlice: AppSlice = {
  sections: [
    {
      tab: 'Workforce',
      key: 'pieceWork',
      label: 'pieceWork.title',
      order: 40,
      roles: MUSTER_READERS,
      component: onDemand(
        () => import('./screens/PieceWorkScreen'),
        'PieceWorkScreen',
      ),
    },
  ],
  queuedKinds: [
    showQueued(pieceWorkKind, {
      label: 'pieceWork.title',
      Summary: onDemand(
        () => import('./components/QueuedPieceWork'),
        'QueuedPieceWork',
      ),
      MendSheet: onDemand(
        () => import('./components/LogPieceSheet'),
        'LogPieceSheet',
      ),
    }),
  ],
  offlineReads: [
    {
      operation: pieceWorkApi.list,
      input: ({ projectId }) => ({ projectId }),
      isPaged: true,
    },
    {
      operation: pieceWorkApi.totals,
      input: ({ projectId }) => ({ projectId }),
    },
  ],
};
