import type { Statement } from '../../../../core/contracts/statements';
import { Refusal } from '../../../../core/domain/refusal';
import { usePorts } from '../../../shared/application/services';

const MOST_MEGABYTES = 40;

/** Asks for a statement file and reads it on the device. Null when the user cancels. */
export function usePickStatement(): () => Promise<Statement | null> {
  const { filePicker } = usePorts();
  return async () => {
    const file = await filePicker.pick('json');
    if (!file) {
      return null;
    }
    if ((file.bytes ?? 0) > MOST_MEGABYTES * 1e6) {
      throw new Refusal('tooLarge', { params: { megabytes: MOST_MEGABYTES } });
    }
    // On demand, to keep the signature code out of the first download.
    const { readStatement } = await import('../../../../core/domain/statement');
    return readStatement(await filePicker.readText(file));
  };
}
