import {
  MOVEMENT_KINDS,
  type MovementKind,
} from '../../../../core/domain/stock';
import { useTranslation } from '../../../shared/application/translation';
import { useDisclosure, type Action } from '../../../shared/ui';
import { MOVEMENT_ICONS } from '../components/movementIcons';

export interface Recording {
  button(kind: MovementKind): Action;
  menu: Action[];
  sheet:
    | { input: { kind: MovementKind; materialId?: string }; onClose(): void }
    | undefined;
}

/** The ways to start a movement, and the sheet that one of them has opened. */
export function useRecording(materialId?: string): Recording {
  const { t } = useTranslation();
  const chosen = useDisclosure<MovementKind>();
  const button = (kind: MovementKind): Action => ({
    label: t(`stock.verbs.${kind}`),
    icon: MOVEMENT_ICONS[kind],
    onPress: () => chosen.open(kind),
  });
  return {
    button,
    menu: MOVEMENT_KINDS.map(kind => ({
      ...button(kind),
      label: t(`stock.record.${kind}`),
    })),
    sheet: chosen.value && {
      input: { kind: chosen.value, materialId },
      onClose: chosen.close,
    },
  };
}
