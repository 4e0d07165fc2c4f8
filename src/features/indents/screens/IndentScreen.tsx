import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  DetailHeader,
  Loaded,
  ReasonSheet,
  RowCard,
  Screen,
  ScrollBody,
  Section,
  Timeline,
  useDisclosure,
} from '../../../shared/ui';
import { IndentLines } from '../components/IndentLines';
import { IndentSheet } from '../components/IndentSheet';
import { useIndent } from '../hooks/useIndent';

export function IndentScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useIndent();
  const editing = useDisclosure();
  const explaining = useDisclosure<'reject' | 'close'>();
  const { data } = vm.source;
  const footer =
    (vm.actions.includes('submit') && (
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.delete')}
          onPress={vm.remove}
        />
        <Button
          label={t('indents.submit')}
          isBusy={vm.isBusy}
          onPress={vm.submit}
        />
      </ButtonRow>
    )) ||
    (vm.actions.includes('approve') && (
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.reject')}
          onPress={() => explaining.open('reject')}
        />
        <Button
          label={t('common.approve')}
          isBusy={vm.isBusy}
          onPress={vm.approve}
        />
      </ButtonRow>
    )) ||
    (vm.actions.includes('close') && (
      <Button
        variant="secondary"
        label={t('indents.close')}
        onPress={() => explaining.open('close')}
      />
    ));

  return (
    <Screen
      header={
        <DetailHeader
          title={data ? vm.titleOf(data) : t('indents.one')}
          onEdit={vm.actions.includes('edit') ? editing.open : undefined}
        />
      }
      footer={footer}
    >
      <ScrollBody isNarrow>
        <Loaded source={vm.source}>
          {indent => (
            <>
              <RowCard
                title={
                  vm.dueOf(indent)?.text ??
                  t('indents.neededOn', { date: vm.dayOf(indent) })
                }
                subtitle={indent.remarks}
                pill={vm.pillOf(indent)}
                strip={
                  indent.reason
                    ? { tone: vm.pillOf(indent).tone, text: indent.reason }
                    : undefined
                }
              />
              <IndentLines indent={indent} />
              {indent.receipts.length > 0 && (
                <Section title={t('indents.deliveries')}>
                  {indent.lines.flatMap(({ materialId, materialName, unit }) =>
                    indent.receipts
                      .filter(receipt => receipt.materialId === materialId)
                      .map(({ receiptId, date, vendorName, qty }) => (
                        <RowCard
                          key={receiptId}
                          title={materialName}
                          subtitle={`${formats.day(date)} · ${vendorName}`}
                          amount={formats.quantity(qty, unit)}
                          onPress={() => vm.openReceipt(receiptId)}
                        />
                      )),
                  )}
                </Section>
              )}
              <Section title={t('indents.history')}>
                <Timeline events={vm.eventsOf(indent)} />
              </Section>
            </>
          )}
        </Loaded>
      </ScrollBody>
      {editing.isOpen && <IndentSheet indent={data} onClose={editing.close} />}
      {explaining.value && (
        <ReasonSheet
          title={t(`indents.${explaining.value}`)}
          onSubmit={vm[explaining.value]}
          onClose={explaining.close}
        />
      )}
    </Screen>
  );
}
