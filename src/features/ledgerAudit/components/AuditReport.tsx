import type { ReactElement } from 'react';
import type {
  ChainBreak,
  LedgerAudit,
} from '../../../../core/contracts/ledgerAudit';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Card,
  DetailRow,
  Notice,
  Panel,
  ProgressBar,
  RowCard,
  Section,
  Text,
} from '../../../shared/ui';
import { OUTCOME_TONES, outcomeOf } from './outcome';

interface AuditReportProps {
  audit: LedgerAudit;
  linkOf(found: ChainBreak): (() => void) | undefined;
}

export function AuditReport({ audit, linkOf }: AuditReportProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const outcome = outcomeOf(audit);
  const { breaks = [], breakCount = 0 } = audit.findings ?? {};
  const count = (value: number): string => formats.quantity(String(value));
  const progress = t('ledgerAudit.progress', {
    checked: count(audit.checked),
    total: count(audit.total),
  });
  return (
    <>
      <Card
        title={t(`ledgerAudit.${outcome}Title`)}
        pill={{
          label: t(`ledgerAudit.${outcome}`),
          tone: OUTCOME_TONES[outcome],
        }}
      >
        {outcome === 'running' && (
          <ProgressBar
            percent={(100 * audit.checked) / audit.total}
            label={progress}
          />
        )}
        <Panel>
          <DetailRow
            label={t('ledgerAudit.started')}
            value={formats.dayAndTime(audit.startedAt)}
          />
          <DetailRow
            label={t('ledgerAudit.checked')}
            value={outcome === 'running' ? progress : count(audit.checked)}
          />
          {audit.keptHead && (
            <DetailRow
              label={t('ledgerAudit.keptHead')}
              value={t('ledger.entryNumber', { seq: audit.keptHead.seq })}
            />
          )}
          {audit.findings && (
            <DetailRow
              label={t('ledgerAudit.breakCount')}
              value={count(breakCount)}
            />
          )}
        </Panel>
        {outcome === 'broken' && (
          <Notice tone="problem" text={t('ledgerAudit.brokenHint')} />
        )}
      </Card>
      {breaks.length > 0 && (
        <Section
          title={
            breakCount > breaks.length
              ? t('ledgerAudit.firstBreaks', { count: breaks.length })
              : t('ledgerAudit.breaksTitle')
          }
        >
          {breaks.map((found, index) => (
            <RowCard
              key={index}
              title={
                found.seq === null
                  ? t('ledgerAudit.storedBalance')
                  : t('ledger.entryNumber', { seq: found.seq })
              }
              onPress={linkOf(found)}
            >
              <Text tone="muted" className="-mt-2">
                {t(`ledgerAudit.breaks.${found.reason}`)}
              </Text>
            </RowCard>
          ))}
        </Section>
      )}
    </>
  );
}
