import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LedgerEntry } from '../../../../core/contracts/ledger';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { RowCard, Text } from '../../../shared/ui';
import { useLedgerTexts } from '../hooks/useLedgerTexts';

interface EntryCardProps {
  entry: LedgerEntry;
  shouldNameProject?: boolean;
  onPress(): void;
}

export function EntryCard({
  entry,
  shouldNameProject,
  onPress,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const texts = useLedgerTexts();
  const remark = texts.offsetRemark(entry);
  return (
    <RowCard
      title={texts.title(entry)}
      subtitle={[shouldNameProject && entry.projectName, entry.reason]
        .filter(Boolean)
        .join(' · ')}
      amount={texts.effect(entry)}
      strip={remark ? { tone: 'neutral', text: remark } : undefined}
      onPress={onPress}
    >
      <View className="-mt-1 flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="muted">
          {formats.dayAndTime(entry.postedAt)}
        </Text>
        {!!entry.balanceAfter && (
          <Text variant="caption" tone="muted" isFigure>
            {t('ledger.balanceAfter', {
              amount: formats.money(entry.balanceAfter),
            })}
          </Text>
        )}
      </View>
    </RowCard>
  );
}
