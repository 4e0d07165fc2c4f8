import Clock from 'lucide-react-native/icons/clock';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Payout } from '../../../../core/contracts/payouts';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  DetailHeader,
  HeroBanner,
  Icon,
  ListFrame,
  Screen,
  Text,
  Touchable,
} from '../../../shared/ui';
import { useNewBatch } from '../hooks/useNewBatch';

export function NewBatchScreen(): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const vm = useNewBatch();
  const hasPending = !!vm.pending.data?.length;
  return (
    <Screen
      header={<DetailHeader title={t('payoutBatches.add')} />}
      footer={
        hasPending && (
          <Button
            label={t('payoutBatches.create')}
            isBusy={vm.isCreating}
            isDisabled={vm.chosenCount === 0}
            onPress={vm.create}
          />
        )
      }
    >
      <ListFrame<Payout>
        source={vm.pending}
        header={
          hasPending && (
            <>
              <HeroBanner
                eyebrow={t('payouts.count', { count: vm.chosenCount })}
                figure={vm.chosenAmount}
              />
              <View className="self-end">
                <Button
                  variant="plain"
                  label={t(
                    vm.isAllChosen
                      ? 'payoutBatches.selectNone'
                      : 'payoutBatches.selectAll',
                  )}
                  onPress={vm.toggleAll}
                />
              </View>
            </>
          )
        }
        empty={{
          icon: Clock,
          title: t('payoutBatches.nonePendingTitle'),
          hint: t('payoutBatches.nonePendingHint'),
        }}
        renderRow={payout => (
          <Touchable
            role="checkbox"
            aria-checked={vm.isChosen(payout)}
            onPress={() => vm.toggle(payout)}
            className="flex-row items-center gap-3 rounded-xl border border-line bg-card p-[16px]"
          >
            <Icon
              icon={vm.isChosen(payout) ? SquareCheck : Square}
              size={24}
              tone={vm.isChosen(payout) ? 'accent' : 'muted'}
            />
            <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
              <View className="shrink grow basis-32 gap-0.5">
                <Text variant="rowTitle">{payout.partyName}</Text>
                <Text tone="muted">{`${payout.beneficiary?.accountNumber} · ${payout.projectName}`}</Text>
                {payout.isUncovered && (
                  <Text tone="danger">{t('payouts.uncovered')}</Text>
                )}
              </View>
              <Text isFigure variant="cardTitle">
                {money(payout.amount)}
              </Text>
            </View>
          </Touchable>
        )}
      />
    </Screen>
  );
}
