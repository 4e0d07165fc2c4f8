import { useIsFocused } from '@react-navigation/native';
import type {
  InputOf,
  Operation,
  OutputOf,
} from '../../../../core/contracts/operation';
import type { Loadable } from '../../../shared/application/loadable';
import { useRead } from '../../../shared/infrastructure/query';

/** Nearly every write changes the Dashboard, which stays mounted behind other screens. It catches up when it is seen again. */
export const useReadInView = <Op extends Operation>(
  operation: Op,
  input: InputOf<Op> | null,
): Loadable<OutputOf<Op>> =>
  useRead(operation, input, { isPaused: !useIsFocused() });
