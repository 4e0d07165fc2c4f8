import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import { Button, Notice, RowCard } from '../../../shared/ui';
import { usePendingPill } from '../../../shared/ui/basics/PendingPill';
import { reasonFor } from '../application/reasonFor';
import type { SyncRow } from '../hooks/useSyncScreen';

interface SyncCardProps {
  row: SyncRow;
  onMend(): void;
  onSendAgain(): void;
  onDiscard(): void;
}

export function SyncCard({
  row: { item, look },
  onMend,
  onSendAgain,
  onDiscard,
}: SyncCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const project = useProject();
  const pendingPill = usePendingPill();
  const problem = item.verdict?.problem;
  const isConflict = item.verdict?.status === 'conflict';
  return (
    <RowCard
      title={t(look?.label ?? 'sync.entry')}
      subtitle={`${project.name}\n${formats.dayAndTime(item.createdAt)}`}
      pill={
        problem
          ? {
              tone: 'problem',
              label: t(isConflict ? 'sync.conflict' : 'sync.refused'),
            }
          : pendingPill
      }
      strip={
        !problem && item.attempts > 0
          ? {
              tone: 'neutral',
              text: t('sync.attempts', { count: item.attempts }),
            }
          : undefined
      }
    >
      {look && (
        <View className="gap-1">
          <look.Summary
            input={item.op.payload}
            serverCopy={item.verdict?.record ?? null}
          />
        </View>
      )}
      {problem && (
        <>
          <Notice tone="problem" text={reasonFor(problem, t)} />
          <View className="flex-row flex-wrap gap-2">
            {!isConflict && look?.MendSheet && (
              <Button label={t('common.edit')} onPress={onMend} />
            )}
            {!isConflict && (
              <Button
                variant="secondary"
                label={t('sync.sendAgain')}
                onPress={onSendAgain}
              />
            )}
            <Button
              variant="secondary"
              label={t(isConflict ? 'sync.dismiss' : 'sync.discard')}
              onPress={onDiscard}
            />
          </View>
        </>
      )}
    </RowCard>
  );
}
