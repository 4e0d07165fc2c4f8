import type { LucideIcon } from 'lucide-react-native';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Truck from 'lucide-react-native/icons/truck';
import PackageX from 'lucide-react-native/icons/package-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { MovementKind } from '../../../../core/domain/stock';

export const MOVEMENT_ICONS: Record<MovementKind, LucideIcon> = {
  receive: Truck,
  issue: ArrowUpFromLine,
  return: Undo2,
  wastage: PackageX,
};
