import type { ReactElement } from 'react';
import { retentionApi } from '../../../../core/contracts/retention';
import type { Decimal } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  DecimalField,
  DetailRow,
  FormSheet,
  Panel,
  TextField,
} from '../../../shared/ui';
import { useRelease } from '../hooks/useRelease';

interface ReleaseSheetProps {
  partyId: string;
  held: Decimal;
  onClose(): void;
}

export function ReleaseSheet({
  partyId,
  held,
  onClose,
}: ReleaseSheetProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useRelease(partyId);
  return (
    <FormSheet
      title={t('retention.release')}
      submitLabel={t('retention.submit')}
      schema={retentionApi.release.input}
      initialValues={{ ...vm.account, amount: held }}
      onSubmit={vm.release}
      onClose={onClose}
    >
      <Panel>
        <DetailRow label={t('ledger.project')} value={vm.projectName} />
        <DetailRow
          isStrong
          label={t('retention.held')}
          value={formats.money(held)}
        />
      </Panel>
      <DecimalField
        name="amount"
        label={t('common.amount')}
        hint={t('retention.hint')}
        unit={useWorkspace().currency}
        isLarge
      />
      <TextField name="reason" label={t('common.reason')} isOptional />
    </FormSheet>
  );
}
