import type { ReactElement } from 'react';
import * as z from 'zod';
import type { Bill, BillLine } from '../../../../core/contracts/bills';
import {
  aboveZero,
  reason,
  zeroOrMore,
} from '../../../../core/contracts/fields';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { DecimalField, FormSheet, TextField } from '../../../shared/ui';
import { useFigureWrites } from '../hooks/useBillLine';

const claimedQty = z.object({ figure: zeroOrMore });
const certifiedQty = claimedQty.extend({ reason });
const certifiedAmount = certifiedQty.extend({ figure: aboveZero });

interface FigureSheetProps {
  bill: Bill;
  /** Left out, the sheet is about an amount-only bill's amount. */
  line?: BillLine;
  onClose(): void;
}

export function CertifySheet({
  bill,
  line,
  onClose,
}: FigureSheetProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { currency } = useWorkspace();
  const claimed = line
    ? formats.quantity(line.claimedQty, line.unit)
    : formats.money(bill.claimed);
  return (
    <FormSheet
      title={t('bills.certify')}
      submitLabel={t('bills.certifySubmit')}
      schema={line ? certifiedQty : certifiedAmount}
      initialValues={{ figure: line?.qty ?? bill.work, reason: line?.reason }}
      onSubmit={useFigureWrites(bill, line).certify}
      onClose={onClose}
    >
      <DecimalField
        name="figure"
        label={t('bills.certified')}
        hint={t('bills.claimedIs', { claimed })}
        unit={line?.unit ?? currency}
        isLarge
      />
      <TextField
        name="reason"
        kind="multiline"
        label={t('common.reason')}
        hint={t('bills.certifyHint')}
      />
    </FormSheet>
  );
}

export function ClaimSheet({
  bill,
  line,
  onClose,
}: Required<FigureSheetProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('bills.changeClaim')}
      submitLabel={t('common.save')}
      schema={claimedQty}
      initialValues={{ figure: line.claimedQty }}
      onSubmit={useFigureWrites(bill, line).claim}
      onClose={onClose}
    >
      <DecimalField
        name="figure"
        label={t('bills.claimed')}
        hint={t('bills.claimHint')}
        unit={line.unit}
        isLarge
      />
    </FormSheet>
  );
}
