import type { AppSlice } from '../../shared/application/slice';

declare module '../../shared/application/slice' {
  interface Routes {
    BoqImport: undefined;
  }
}

export const boqImportSlice: AppSlice = {};
