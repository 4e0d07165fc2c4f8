import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  ListFrame,
  RowCard,
  Screen,
  Text,
} from '../../../shared/ui';
import { useActivity, type ActivityLine } from '../hooks/useActivity';

const COLUMNS = [
  ['when', 4],
  ['who', 3],
  ['what', 4],
  ['subject', 4],
  ['change', 5],
] as const;

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const log = useActivity();
  return (
    <Screen header={<DetailHeader title={t('activity.title')} />}>
      <ListFrame
        source={log}
        empty={{
          icon: ScrollText,
          title: t('activity.emptyTitle'),
          hint: t('activity.emptyHint'),
        }}
        renderRow={({ what, subject, change, who, when }) => (
          <RowCard
            title={what}
            subtitle={[change, subject].filter(Boolean).join('\n')}
          >
            <Text variant="caption" tone="muted">{`${who} · ${when}`}</Text>
          </RowCard>
        )}
        columns={COLUMNS.map(([part, flex]) => ({
          label: t(`activity.${part}`),
          cell: (line: ActivityLine) => line[part],
          flex,
        }))}
      />
    </Screen>
  );
}
