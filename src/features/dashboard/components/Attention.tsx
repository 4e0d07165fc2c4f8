import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Scale from 'lucide-react-native/icons/scale';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import {
  Grid,
  Icon,
  Loaded,
  Notice,
  Section,
  Text,
  Touchable,
  useDisclosure,
  useIsDesk,
} from '../../../shared/ui';
import { useAttention, type AttentionRow } from '../hooks/useAttention';
import type { Standing } from '../hooks/useStanding';

const FIRST_ON_PHONE = 3;

const ICONS = {
  overrun: TrendingUp,
  slipping: CalendarClock,
  stock: PackageOpen,
  overdueNotes: TriangleAlert,
  excessUse: Scale,
  approvals: ClipboardCheck,
};

function Row({
  kind,
  isUrgent,
  title,
  hint,
  open,
}: AttentionRow): ReactElement {
  return (
    <Touchable
      onPress={open}
      className="grow flex-row items-center gap-3 rounded-xl border border-line bg-card p-3 web:hover:border-input"
    >
      <View
        className={`h-[40px] w-[40px] items-center justify-center rounded-[10px] ${isUrgent ? 'bg-problem' : 'bg-waiting'}`}
      >
        <Icon icon={ICONS[kind]} tone={isUrgent ? 'problem' : 'waiting'} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {hint}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={16} tone="muted" />
    </Touchable>
  );
}

interface AttentionProps {
  standing: Standing;
  onExplainFinish(): void;
}

export function Attention({
  standing,
  onExplainFinish,
}: AttentionProps): ReactElement {
  const { t } = useTranslation();
  const source = useAttention(standing, onExplainFinish);
  const rest = useDisclosure();
  const all = source.data?.length ?? 0;
  const shown = useIsDesk() || rest.isOpen ? all : FIRST_ON_PHONE;
  return (
    <Section
      title={t('dashboard.attention.title')}
      action={
        shown < all
          ? {
              label: t('dashboard.attention.showAll', { all }),
              onPress: rest.open,
            }
          : undefined
      }
    >
      <Loaded source={source}>
        {rows =>
          rows.length === 0 ? (
            <Notice tone="done" text={t('dashboard.attention.none')} />
          ) : (
            <Grid columns={{ phone: 1, desk: 2 }}>
              {rows.slice(0, shown).map(row => (
                <Row key={row.kind} {...row} />
              ))}
            </Grid>
          )
        }
      </Loaded>
    </Section>
  );
}
