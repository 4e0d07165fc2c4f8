import { DEBIT_NOTE_READERS } from '../../../core/contracts/debitNotes';
import { ADMINS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

export const DebitNoteList = onDemand(
  () => import('./components/DebitNoteList'),
  'DebitNoteList',
);

declare module '../../shared/application/slice' {
  interface Routes {
    DebitNote: { id: string };
  }
}

export const debitNotesSlice: AppSlice = {
  screens: [
    {
      name: 'DebitNote',
      path: 'debit-notes/:id',
      roles: DEBIT_NOTE_READERS,
      component: onDemand(
        () => import('./screens/DebitNoteScreen'),
        'DebitNoteScreen',
      ),
    },
  ],
  panels: {
    partyLedger: [
      {
        roles: ADMINS,
        component: onDemand(
          () => import('./components/DebitNoteButton'),
          'DebitNoteButton',
        ),
      },
    ],
  },
  alertLinks: { debitNoteToApprove: 'DebitNote' },
  ledgerSources: { debitNote: 'DebitNote' },
};
