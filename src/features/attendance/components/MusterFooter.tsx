import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import { Button, Notice, PageColumn } from '../../../shared/ui';
import type { MusterViewModel } from '../hooks/useMuster';
import { TallyBar } from './TallyBar';

export function MusterFooter({
  vm,
}: {
  vm: MusterViewModel;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isAllowed, fix } = vm.marking;
  const isUnfinished = isAllowed && vm.unmarkedCount > 0;
  if (!vm.isTallyPinned && !isUnfinished) {
    return null;
  }
  return (
    <View className="border-t border-line bg-card py-2">
      <PageColumn className="gap-2 lg:flex-row lg:items-center lg:gap-6">
        {vm.isTallyPinned && (
          <View className="lg:flex-1">
            <TallyBar tally={vm.tally} unmarkedCount={vm.unmarkedCount} />
          </View>
        )}
        {isUnfinished && fix.isUnavailable && (
          <View className="lg:w-80">
            <Notice
              tone="waiting"
              text={t('attendance.noLocation')}
              action={{ label: t('common.retry'), onPress: fix.retry }}
            />
          </View>
        )}
        {isUnfinished && (
          <Button
            icon={CheckCheck}
            label={t('attendance.markRest')}
            onPress={vm.markRestPresent}
          />
        )}
      </PageColumn>
    </View>
  );
}
