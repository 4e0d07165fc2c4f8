import type { ReactElement } from 'react';
import type { StatementCheck } from '../../../../core/domain/statement';
import { entryTitle } from '../../../../core/locales/entryTitle';
import type { Formats } from '../../../../core/locales/formats';
import { useTranslation } from '../../../shared/application/translation';
import { DetailRow, Panel, RowCard, Text } from '../../../shared/ui';

const MOST_ENTRIES_NAMED = 10;

export function CheckCard({
  check: { name, isPassed, entries },
  formats,
}: {
  check: StatementCheck;
  formats: Formats;
}): ReactElement {
  const { t } = useTranslation();
  const outcome = isPassed ? 'passed' : 'failed';
  return (
    <RowCard
      title={t(`statements.checks.${name}.title`)}
      subtitle={t(`statements.checks.${name}.${outcome}`)}
      pill={{
        label: t(`statements.${outcome}`),
        tone: isPassed ? 'done' : 'problem',
      }}
    >
      {entries.length > 0 && (
        <Panel>
          {entries.slice(0, MOST_ENTRIES_NAMED).map((entry, index) => (
            <DetailRow
              key={index}
              label={`${t('ledger.entryNumber', { seq: entry.seq })} · ${entryTitle(t, entry)}`}
              value={formats.money(entry.amount)}
            />
          ))}
          {entries.length > MOST_ENTRIES_NAMED && (
            <Text tone="muted">
              {t('statements.more', {
                count: entries.length - MOST_ENTRIES_NAMED,
              })}
            </Text>
          )}
        </Panel>
      )}
    </RowCard>
  );
}
