import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { STORE_ROLES } from '../../../core/domain/stock';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    Indent: { id: string };
  }
}

const roles = STORE_ROLES;

export const indentsSlice: AppSlice = {
  sections: [
    {
      tab: 'Materials',
      key: 'indents',
      label: 'indents.title',
      order: 30,
      roles,
      component: onDemand(
        () => import('./screens/IndentsScreen'),
        'IndentsScreen',
      ),
    },
  ],
  screens: [
    {
      name: 'Indent',
      path: 'indents/:id',
      roles,
      component: onDemand(
        () => import('./screens/IndentScreen'),
        'IndentScreen',
      ),
    },
  ],
  quickActions: [
    {
      label: 'indents.add',
      icon: ClipboardList,
      roles,
      Sheet: onDemand(() => import('./components/IndentSheet'), 'IndentSheet'),
    },
  ],
  alertLinks: { indentToApprove: 'Indent', indentRejected: 'Indent' },
  panels: {
    alert: [
      {
        roles,
        component: onDemand(
          () => import('./components/ReorderFromAlert'),
          'ReorderFromAlert',
        ),
      },
    ],
    material: [
      {
        component: onDemand(
          () => import('./components/OnOrderPanel'),
          'OnOrderPanel',
        ),
      },
    ],
  },
};
