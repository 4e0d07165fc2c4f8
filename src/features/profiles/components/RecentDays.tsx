import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type {
  Profile,
  RecentActivity,
} from '../../../../core/contracts/profiles';
import { groupBy } from '../../../../core/domain/groupBy';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Icon, Section, Text, Timeline, Touchable } from '../../../shared/ui';

interface Props {
  profile: Profile;
  onOpenNote(id: string): void;
}

export function RecentDays({ profile, onOpenNote }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();

  function figureOf({ kind, count, qty, unit }: RecentActivity): string {
    if (qty) {
      return formats.quantity(qty, unit);
    }
    return kind === 'note' || profile.kind === 'worker'
      ? ''
      : t('profiles.workers', { count });
  }

  function renderRecord(record: RecentActivity): ReactElement {
    const { kind, about, aboutId } = record;
    const onPress =
      kind === 'note' && aboutId ? () => onOpenNote(aboutId) : undefined;
    const Row = onPress ? Touchable : View;
    return (
      <Row
        key={kind + aboutId}
        onPress={onPress}
        className={`flex-row gap-3 ${onPress ? 'min-h-[44px] items-center' : ''}`}
      >
        <View className="flex-1">
          <Text variant="label">{t(`profiles.records.${kind}`)}</Text>
          {!!about && (
            <Text tone="muted" numberOfLines={2}>
              {about}
            </Text>
          )}
        </View>
        {onPress ? (
          <Icon icon={ChevronRight} tone="muted" />
        ) : (
          <Text isFigure>{figureOf(record)}</Text>
        )}
      </Row>
    );
  }

  const days = [...groupBy(profile.recent, record => record.date)];
  return (
    <Section title={t('profiles.recent')}>
      {days.length === 0 ? (
        <Text tone="muted">
          {t('profiles.noRecent', { date: profile.since })}
        </Text>
      ) : (
        <Timeline
          eventsInSight={1}
          events={days.map(([date, records]) => ({
            id: date,
            time: formats.day(date),
            children: records.map(renderRecord),
          }))}
        />
      )}
    </Section>
  );
}
