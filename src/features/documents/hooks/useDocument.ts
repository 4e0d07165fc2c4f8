import { documentApi } from '../../../../core/contracts/documents';
import { useAction, useFileShare } from '../../../shared/infrastructure/query';

export interface DocumentRequest {
  kind: keyof typeof documentApi;
  id: string;
  workerId?: string;
}

export function useDocument({ kind, ...input }: DocumentRequest): {
  isBusy: boolean;
  share(): void;
} {
  const { isBusy, run } = useAction();
  const share = useFileShare(documentApi[kind]);
  return { isBusy, share: () => run(() => share(input)) };
}
