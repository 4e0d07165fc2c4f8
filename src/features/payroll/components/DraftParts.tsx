import type { ReactElement } from 'react';
import type { PayrollRun } from '../../../../core/contracts/payroll';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Button, ButtonRow, Notice } from '../../../shared/ui';
import { useDraft } from '../hooks/useDraft';

export function DraftNotices({ run }: { run: PayrollRun }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { earlierDay, isKeeper, previewFrom } = useDraft(run);
  return (
    <>
      {run.isStale && (
        <Notice tone="problem" text={t('problems.payrollStale')} />
      )}
      {!!earlierDay && (
        <Notice
          tone="waiting"
          text={t('payroll.earlier', { date: formats.day(earlierDay) })}
          action={
            isKeeper
              ? {
                  label: t('payroll.includeEarlier'),
                  onPress: () => previewFrom(earlierDay),
                }
              : undefined
          }
        />
      )}
    </>
  );
}

export function DraftButtons({ run }: { run: PayrollRun }): ReactElement {
  const { t } = useTranslation();
  const vm = useDraft(run);
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('payroll.discard')}
        isDisabled={vm.isBusy}
        onPress={vm.discard}
      />
      {run.isStale && (
        <Button
          label={t('payroll.previewAgain')}
          isBusy={vm.isBusy}
          onPress={() => vm.previewFrom(run.from)}
        />
      )}
      {vm.isApprovable && (
        <Button
          label={t('common.approve')}
          isBusy={vm.isBusy}
          onPress={vm.approve}
        />
      )}
    </ButtonRow>
  );
}
