import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { RANGES } from '../../../../core/domain/periods';
import { useTranslation } from '../../../shared/application/translation';
import {
  Card,
  Icon,
  Loaded,
  OptionSheet,
  Text,
  Touchable,
  useDisclosure,
  useIsDesk,
} from '../../../shared/ui';
import type { Trend } from '../hooks/useTrend';

interface TrendCardProps<Data> {
  title: string;
  trend: Trend<Data>;
  /** The chart's one figure, and what it means. */
  headline(data: Data): [figure: string | null, caption: string];
  children(data: Data): ReactNode;
}

export function TrendCard<Data>({
  title,
  trend,
  headline,
  children,
}: TrendCardProps<Data>): ReactElement {
  const { t } = useTranslation();
  const choosing = useDisclosure();
  const [figure, caption] = trend.source.data
    ? headline(trend.source.data)
    : [];
  const range = t(`trends.ranges.${trend.range}`);
  // A mouse reads values by hovering. A finger has to press, so there the plot keeps the press to itself.
  const Plot = useIsDesk() ? View : Pressable;
  return (
    <>
      <Card title={title} onPress={trend.openReport}>
        <View className="-mt-1 min-h-12 flex-row items-center gap-3">
          <View className="flex-1">
            <Text isFigure variant="heading">
              {figure ?? '–'}
            </Text>
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          </View>
          <Touchable
            aria-label={t('trends.periodOf', { chart: title, range })}
            onPress={choosing.open}
            className="min-h-11 flex-row items-center gap-1 rounded-full border border-line pl-4 pr-3 web:hover:border-input"
          >
            <Text variant="label">{range}</Text>
            <Icon icon={ChevronDown} size={16} tone="muted" />
          </Touchable>
        </View>
        <Plot
          accessible={false}
          tabIndex={-1}
          className={`gap-4 ${trend.source.data || trend.source.problem ? '' : 'min-h-56 justify-center'}`}
        >
          <Loaded source={trend.source}>{children}</Loaded>
        </Plot>
      </Card>
      {choosing.isOpen && (
        <OptionSheet
          title={t('trends.period')}
          options={RANGES.map(value => ({
            value,
            label: t(`trends.ranges.${value}`),
          }))}
          role="radio"
          chosen={[trend.range]}
          onPick={picked => {
            trend.setRange(picked);
            choosing.close();
          }}
          onClose={choosing.close}
        />
      )}
    </>
  );
}
