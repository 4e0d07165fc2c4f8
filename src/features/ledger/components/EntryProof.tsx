import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LedgerEntry } from '../../../../core/contracts/ledger';
import { useTranslation } from '../../../shared/application/translation';
import { Panel, Section, Text } from '../../../shared/ui';

export function EntryProof({ entry }: { entry: LedgerEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('ledger.proof')}>
      <Panel>
        {(['hash', 'prevHash'] as const).map(field => (
          <View key={field} className="gap-0.5">
            <Text variant="caption" tone="muted">
              {t(`ledger.${field}`)}
            </Text>
            <Text variant="caption" isFigure selectable>
              {entry[field]}
            </Text>
          </View>
        ))}
      </Panel>
    </Section>
  );
}
