import { ledgerAuditApi } from '../../../../core/contracts/ledgerAudit';
import { statementApi } from '../../../../core/contracts/statements';
import { fingerprintOf } from '../../../../core/domain/statement';
import type { Loadable } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useAction,
  useFileShare,
  useRead,
} from '../../../shared/infrastructure/query';

interface StatementSheetViewModel {
  fingerprint: Loadable<string>;
  isBusy: boolean;
  download(): void;
  openCheck(): void;
}

export function useStatementSheet(
  partyId: string,
  onClose: () => void,
): StatementSheetViewModel {
  const navigator = useNavigator();
  const { isBusy, run } = useAction();
  const share = useFileShare(statementApi.download);
  const seal = useRead(ledgerAuditApi.seal, {});
  return {
    fingerprint: {
      ...seal,
      data: seal.data && fingerprintOf(seal.data.publicKey),
    },
    isBusy,
    download: () => run(() => share({ id: partyId })),
    openCheck() {
      onClose();
      navigator.navigate('CheckStatement');
    },
  };
}
