import { SITE_MANAGERS } from '../../../core/domain/roles';
import { onDemand, type AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    BoqImport: undefined;
  }
}

export const boqImportSlice: AppSlice = {
  screens: [
    {
      name: 'BoqImport',
      path: 'boq-import',
      roles: SITE_MANAGERS,
      component: onDemand(
        () => import('./screens/BoqImportScreen'),
        'BoqImportScreen',
      ),
    },
  ],
};
