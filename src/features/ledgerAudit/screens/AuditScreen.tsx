import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  DetailHeader,
  EmptyState,
  Loaded,
  RowCard,
  Screen,
  ScrollBody,
  Section,
} from '../../../shared/ui';
import { AuditReport } from '../components/AuditReport';
import { OUTCOME_TONES, outcomeOf } from '../components/outcome';
import { useAudits } from '../hooks/useAudits';

export function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useAudits();
  return (
    <Screen
      header={<DetailHeader title={t('ledgerAudit.title')} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('ledgerAudit.againstStatement')}
            onPress={vm.startAgainstStatement}
          />
          <Button
            icon={ShieldCheck}
            label={t('ledgerAudit.run')}
            isBusy={vm.isBusy}
            onPress={vm.start}
          />
        </ButtonRow>
      }
    >
      <ScrollBody isNarrow key={vm.audits.data?.[0]?.id}>
        <Loaded source={vm.audits}>
          {([shown, ...others]) => (
            <>
              {shown ? (
                <AuditReport audit={shown} linkOf={vm.linkOf} />
              ) : (
                <EmptyState
                  icon={ShieldCheck}
                  title={t('ledgerAudit.emptyTitle')}
                  hint={t('ledgerAudit.emptyHint')}
                />
              )}
              {others.length > 0 && (
                <Section title={t('ledgerAudit.others')}>
                  {others.map(audit => (
                    <RowCard
                      key={audit.id}
                      onPress={() => vm.show(audit.id)}
                      title={formats.dayAndTime(audit.startedAt)}
                      subtitle={t(
                        audit.isNightly
                          ? 'ledgerAudit.nightly'
                          : 'ledgerAudit.byHand',
                      )}
                      pill={{
                        label: t(`ledgerAudit.${outcomeOf(audit)}`),
                        tone: OUTCOME_TONES[outcomeOf(audit)],
                      }}
                    />
                  ))}
                </Section>
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
