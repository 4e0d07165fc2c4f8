import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ReportPreview } from '../../../../core/contracts/reports';
import type { Fact, TableChart } from '../../../../core/contracts/table';
import { showBriefly, showValue } from '../../../../core/domain/table';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  BelowTheFold,
  Card,
  DetailCard,
  EmptyState,
  Grid,
  Text,
} from '../../../shared/ui';
import { Chart } from '../../../shared/ui/charts/Chart';
import { PreviewTable } from './PreviewTable';

function PreviewChart({ chart }: { chart: TableChart }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { label, categories, categoryKind, valueKind, series } = chart;
  return (
    <Card title={label}>
      <Chart
        label={label}
        categories={categories.map(each =>
          showBriefly(formats, each, categoryKind),
        )}
        series={series.map(one => ({
          ...one,
          kind: 'bar',
          values: one.values.map(value =>
            value === null ? null : Number(value),
          ),
        }))}
        formatValue={value => showValue(formats, String(value), valueKind)}
        formatTick={value => showBriefly(formats, String(value), valueKind)}
        emptyText={t('reports.emptyTitle')}
      />
    </Card>
  );
}

/** On a phone the table's own totals lie far down and to the side. */
function totalsOf({ columns, lines }: ReportPreview): Fact[] {
  const total = lines.find(line => line.role === 'total');
  return columns
    .map((column, at) => ({ ...column, value: total?.cells[at] ?? null }))
    .filter(({ kind, value }) => value !== null && kind !== 'mark');
}

export function Preview({ preview }: { preview: ReportPreview }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { facts, chart, note, lines, linesLeftOut } = preview;
  const cards = [
    { title: t('reports.summary'), facts },
    { title: t('reports.totals'), facts: totalsOf(preview) },
  ].filter(card => card.facts.length > 0);
  const figures = cards.map(card => (
    <DetailCard
      key={card.title}
      title={card.title}
      rows={card.facts.map(({ label, value, kind }) => ({
        label,
        value: showValue(formats, value, kind) || '–',
      }))}
    />
  ));
  return (
    <>
      {(chart || cards.length > 0) && (
        <Grid columns={{ phone: 1, desk: 2 }}>
          {chart && cards.length > 1 ? (
            <View className="gap-3">{figures}</View>
          ) : (
            figures
          )}
          {chart && <PreviewChart chart={chart} />}
        </Grid>
      )}
      <View className="gap-2">
        {lines.length > 0 ? (
          <BelowTheFold>
            <PreviewTable preview={preview} />
          </BelowTheFold>
        ) : (
          <EmptyState
            title={t('reports.emptyTitle')}
            hint={t('reports.emptyHint')}
          />
        )}
        {linesLeftOut > 0 && (
          <Text tone="muted">
            {t('reports.linesLeftOut', {
              rows: formats.quantity(String(linesLeftOut)),
            })}
          </Text>
        )}
        {!!note && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </View>
    </>
  );
}
