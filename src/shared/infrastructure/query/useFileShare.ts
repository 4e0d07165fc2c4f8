import type { InputOf, Operation } from '../../../../core/contracts/operation';
import { usePorts } from '../../application/services';
import type { Download } from '../http/connection';
import { useWrite } from './useWrite';

/** Fetches a file from the server, saves it and opens the share sheet. */
export function useFileShare<Op extends Operation>(
  operation: Op,
): (input: InputOf<Op>) => Promise<void> {
  const fetchFile = useWrite(operation);
  const { fileStore, shareSheet } = usePorts();
  return async input => {
    const { fileName, mediaType, content } = (await fetchFile(
      input,
    )) as Download;
    await shareSheet.shareFile(
      await fileStore.save(fileName, mediaType, content),
    );
  };
}
