import Big from 'big.js';
import { ledgerApi } from '../../../../core/contracts/ledger';
import type { InputOf } from '../../../../core/contracts/operation';
import { retentionApi } from '../../../../core/contracts/retention';
import type { Decimal } from '../../../../core/domain/decimal';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import { useRead, useWrite } from '../../../shared/infrastructure/query';
import { useDialogs } from '../../../shared/ui';

interface ReleaseViewModel {
  account: { projectId: string; partyId: string };
  projectName: string;
  /** Undefined while nothing is held on the current project. */
  held: Decimal | undefined;
  release(input: InputOf<typeof retentionApi.release>): Promise<void>;
}

export function useRelease(partyId: string): ReleaseViewModel {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { id: projectId, name: projectName } = useProject();
  const { data } = useRead(ledgerApi.balance, { id: partyId, projectId });
  const release = useWrite(retentionApi.release);
  const held = data?.retentionHeld;
  return {
    account: { projectId, partyId },
    projectName,
    held: held && Big(held).gt(0) ? held : undefined,
    release: input =>
      release(input).then(() => dialogs.toast(t('retention.released'))),
  };
}
