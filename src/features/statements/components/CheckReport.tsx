import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { DetailCard, Notice, Section } from '../../../shared/ui';
import type { CheckedStatement } from '../hooks/useStatementCheck';
import { CheckCard } from './CheckCard';
import { Fingerprint } from './Fingerprint';

export function CheckReport({
  statement,
  older,
  checks,
  isSound,
  fingerprint,
  formats,
}: CheckedStatement): ReactElement {
  const { t } = useTranslation();
  const balance = Big(statement.balance);
  return (
    <>
      <Notice
        tone={isSound ? 'done' : 'problem'}
        text={t(isSound ? 'statements.sound' : 'statements.unsound')}
      />
      <DetailCard
        rows={[
          { label: t('statements.company'), value: statement.company.name },
          { label: t('ledger.party'), value: statement.party.name },
          {
            label: t('statements.issued'),
            value: formats.dayAndTime(statement.issuedAt),
          },
          older && {
            label: t('statements.olderIssued'),
            value: formats.dayAndTime(older.issuedAt),
          },
          {
            label: t('ledger.retentionHeld'),
            value: formats.money(statement.retentionHeld),
          },
          {
            label: t('ledger.advanceNotYetDue'),
            value: formats.money(statement.advanceNotYetDue),
          },
          {
            label: t(
              balance.lt(0) ? 'statements.partyOwes' : 'statements.companyOwes',
            ),
            value: formats.money(balance.abs().toFixed()),
            isStrong: true,
          },
        ]}
      />
      <Fingerprint value={fingerprint} hint={t('statements.fingerprintHint')} />
      <Section title={t('statements.checksTitle')}>
        {checks.map(check => (
          <CheckCard key={check.name} check={check} formats={formats} />
        ))}
      </Section>
    </>
  );
}
