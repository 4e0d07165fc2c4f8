import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AttendanceStatus } from '../../../../core/domain/attendance';
import { useTranslation } from '../../../shared/application/translation';
import { ChoicePills, Icon, Pill, Text, Touchable } from '../../../shared/ui';
import { PendingPill } from '../../../shared/ui/basics/PendingPill';
import { useIsLocked } from '../hooks/useIsLocked';
import { STATUS_TONES, useMarkTexts } from '../hooks/useMarkTexts';
import type { MusterRow } from '../hooks/useMusterRows';

export interface RowProps extends MusterRow {
  /** Left out for someone who can only read. */
  onStatus?(row: MusterRow, status: AttendanceStatus): void;
  onOpen(row: MusterRow): void;
}

export function RemarkPill({ mark }: Pick<MusterRow, 'mark'>): ReactNode {
  const { remarksOn } = useMarkTexts();
  if (mark?.isPending) {
    return <PendingPill />;
  }
  const [first, ...others] = mark ? remarksOn(mark) : [];
  return (
    first && (
      <Pill
        tone="waiting"
        label={others.length > 0 ? `${first} +${others.length}` : first}
      />
    )
  );
}

export function StatusChoice({ worker, mark, onStatus }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { statusOptions, summaryOf } = useMarkTexts();
  const isLocked = useIsLocked(mark);
  if (onStatus && !isLocked) {
    return (
      <ChoicePills
        label={worker.name}
        options={statusOptions()}
        value={mark?.status}
        onChange={status => onStatus({ worker, mark }, status)}
      />
    );
  }
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <Pill
        label={summaryOf(mark && { status: mark.status })}
        tone={mark ? STATUS_TONES[mark.status] : 'neutral'}
      />
      {onStatus && (
        <>
          <Icon icon={Lock} size={14} tone="muted" />
          <Text variant="caption" tone="muted" className="flex-1">
            {t('attendance.locked')}
          </Text>
        </>
      )}
    </View>
  );
}

export function OvertimeButton({
  worker,
  mark,
  onStatus,
  onOpen,
}: RowProps): ReactNode {
  const { t } = useTranslation();
  const hasOvertime = Number(mark?.otHours) > 0;
  const isOffered = !useIsLocked(mark) && onStatus && mark?.status !== 'absent';
  const text = hasOvertime
    ? t('attendance.plusHours', { hours: mark?.otHours })
    : t('attendance.addOvertime');
  return (
    (hasOvertime || isOffered) && (
      <Touchable
        aria-label={`${text}, ${t('attendance.overtimeOf', { name: worker.name })}`}
        onPress={() => onOpen({ worker, mark })}
        className={`min-h-11 min-w-14 items-center justify-center rounded-xl px-2 web:hover:bg-subtle ${hasOvertime ? 'bg-tint' : ''}`}
      >
        <Text isFigure variant="label" tone="accent">
          {text}
        </Text>
      </Touchable>
    )
  );
}
