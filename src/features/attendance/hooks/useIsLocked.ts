import { isWithinEditWindow } from '../../../../core/domain/attendance';
import { usePorts } from '../../../shared/application/services';
import type { ShownMark } from '../application/layMarks';

export function useIsLocked(mark: ShownMark | undefined): boolean {
  const { device } = usePorts();
  return !!mark && !isWithinEditWindow(mark.markedAt, device.now());
}
