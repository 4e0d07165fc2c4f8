import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  DetailHeader,
  HeroBanner,
  Loaded,
  ReasonSheet,
  RowCard,
  Screen,
  ScrollBody,
  Section,
  Timeline,
  useDisclosure,
} from '../../../shared/ui';
import { useCountDetail } from '../hooks/useCountDetail';

export function CountScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useCountDetail();
  const rejecting = useDisclosure();
  const buttons = vm.isApprover ? (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.reject')}
        onPress={rejecting.open}
      />
      <Button
        label={t('common.approve')}
        isBusy={vm.isBusy}
        onPress={vm.approve}
      />
    </ButtonRow>
  ) : (
    <Button
      variant="secondary"
      label={t('stock.counts.withdraw')}
      isBusy={vm.isBusy}
      onPress={vm.withdraw}
    />
  );
  return (
    <Screen
      header={<DetailHeader title={t('stock.counts.one')} />}
      footer={vm.isWaiting && buttons}
    >
      <ScrollBody isNarrow>
        <Loaded source={vm.source}>
          {count => (
            <>
              <HeroBanner
                eyebrow={t('stock.counts.difference')}
                figure={vm.differenceOf(count)}
                caption={`${vm.dayOf(count)} · ${vm.pillOf(count).label}`}
              />
              <Section title={t('indents.materials')}>
                {count.lines.map(line => (
                  <RowCard key={line.id} {...vm.rowOf(line)} />
                ))}
              </Section>
              <Section title={t('indents.history')}>
                <Timeline events={vm.eventsOf(count)} />
              </Section>
            </>
          )}
        </Loaded>
      </ScrollBody>
      {rejecting.isOpen && (
        <ReasonSheet
          title={t('stock.counts.reject')}
          onSubmit={vm.reject}
          onClose={rejecting.close}
        />
      )}
    </Screen>
  );
}
