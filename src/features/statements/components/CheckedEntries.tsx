import { useState, type ReactElement } from 'react';
import { effectOnBalance } from '../../../../core/domain/ledger';
import { entryTitle } from '../../../../core/locales/entryTitle';
import { useTranslation } from '../../../shared/application/translation';
import { Button, RowCard, Section, Text } from '../../../shared/ui';
import type { CheckedStatement } from '../hooks/useStatementCheck';

const ENTRIES_AT_ONCE = 50;

/** What the file itself says, newest first, for a party who has no account to read it in. */
export function CheckedEntries({
  statement: { entries, projects },
  formats,
}: CheckedStatement): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(ENTRIES_AT_ONCE);
  const projectNames = new Map(projects.map(({ id, name }) => [id, name]));
  return (
    <Section title={t('ledger.entries')}>
      {entries
        .slice(-count)
        .reverse()
        .map((entry, index) => (
          <RowCard
            key={index}
            title={entryTitle(t, entry)}
            subtitle={[
              formats.dayAndTime(entry.postedAt),
              projectNames.get(entry.projectId),
            ]
              .filter(Boolean)
              .join(' · ')}
            amount={formats.money(effectOnBalance(entry).toFixed())}
          />
        ))}
      {entries.length === 0 && (
        <Text tone="muted">{t('statements.noEntriesHint')}</Text>
      )}
      {entries.length > count && (
        <Button
          variant="plain"
          label={t('statements.showOlder')}
          onPress={() => setCount(count + ENTRIES_AT_ONCE)}
        />
      )}
    </Section>
  );
}
