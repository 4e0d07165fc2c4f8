import type { Material } from '../../../../core/contracts/materials';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useParams,
  useSectionLink,
} from '../../../shared/application/navigation';
import { useMaterial } from './useMaterials';
import { useMaterialTexts, type MaterialTexts } from './useMaterialTexts';
import { useRecording, type Recording } from './useRecording';

interface MaterialViewModel {
  source: Loadable<Material>;
  texts: MaterialTexts;
  recording: Recording;
  leave(): void;
}

export function useMaterialDetail(): MaterialViewModel {
  const { id } = useParams<'Material'>();
  const showStock = useSectionLink()('Materials', 'stock');
  return {
    source: useMaterial(id),
    texts: useMaterialTexts(),
    recording: useRecording(id),
    leave: showStock,
  };
}
