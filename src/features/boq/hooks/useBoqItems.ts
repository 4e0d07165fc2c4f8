import { useTranslation } from 'react-i18next';
import { boqApi, type BoqItem } from '../../../../core/contracts/boq';
import {
  pickById,
  type Loadable,
  type LoadableList,
} from '../../../shared/application/loadable';
import { useProject } from '../../../shared/application/workspace';
import { useWholeList } from '../../../shared/infrastructure/query';

/** The current project's whole bill, also offline. */
export const useBoqItems = (): LoadableList<BoqItem> =>
  useWholeList(boqApi.list, { projectId: useProject().id });

export const useBoqItem = (id: string | null | undefined): Loadable<BoqItem> =>
  pickById(useBoqItems(), id, useTranslation().t);
