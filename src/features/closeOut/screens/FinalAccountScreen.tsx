import Big from 'big.js';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  DetailCard,
  DetailHeader,
  HeroBanner,
  Loaded,
  MenuRow,
  Notice,
  Screen,
  ScrollBody,
  useDisclosure,
} from '../../../shared/ui';
import { ReleaseSheet } from '../../retention';
import { useFinalAccount } from '../hooks/useFinalAccount';

export function FinalAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const vm = useFinalAccount();
  const releasing = useDisclosure();
  return (
    <Screen header={<DetailHeader title={t('closeOut.account')} />}>
      <ScrollBody isNarrow>
        <Loaded source={vm.account}>
          {account => (
            <>
              <HeroBanner
                eyebrow={account.name}
                figure={money(account.toSettle)}
                caption={`${t('closeOut.toSettle')} · ${vm.projectName}`}
              />
              {Big(account.unbilled).gt(0) && (
                <Notice
                  tone="waiting"
                  text={t('closeOut.unbilledText', {
                    amount: money(account.unbilled),
                  })}
                />
              )}
              <DetailCard
                title={t('closeOut.onLedger')}
                rows={[
                  ...account.lines.map(line => ({
                    label: vm.labelOf(line),
                    value: money(line.amount),
                  })),
                  {
                    label: t('closeOut.toSettle'),
                    value: money(account.toSettle),
                    isStrong: true,
                  },
                ]}
              />
              <DetailCard
                title={t('closeOut.madeUpOf')}
                rows={[
                  {
                    label: t('closeOut.balance'),
                    value: money(account.balance),
                  },
                  {
                    label: t('closeOut.retentionHeld'),
                    value: money(account.retentionHeld),
                  },
                  Big(account.advanceNotYetDue).gt(0) && {
                    label: t('closeOut.advanceNotYetDue'),
                    value: money(`-${account.advanceNotYetDue}`),
                  },
                ]}
              />
              {(vm.hasAdvanceToCallIn || vm.isReleasable) && (
                <ButtonRow>
                  {vm.hasAdvanceToCallIn && (
                    <Button
                      variant="secondary"
                      label={t('closeOut.callIn')}
                      onPress={vm.callInAdvances}
                    />
                  )}
                  {vm.isReleasable && (
                    <Button
                      variant="secondary"
                      label={t('closeOut.release')}
                      onPress={releasing.open}
                    />
                  )}
                </ButtonRow>
              )}
              <MenuRow
                icon={BookOpen}
                label={t('closeOut.entries')}
                onPress={vm.openLedger}
              />
              {releasing.isOpen && (
                <ReleaseSheet
                  partyId={account.id}
                  held={account.retentionHeld}
                  onClose={releasing.close}
                />
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
