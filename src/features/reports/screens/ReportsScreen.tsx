import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileDiff from 'lucide-react-native/icons/file-diff';
import Gauge from 'lucide-react-native/icons/gauge';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import type { ReportKey } from '../../../../core/domain/reportSources';
import { useTranslation } from '../../../shared/application/translation';
import { Slot } from '../../../shared/slots/Slot';
import {
  BelowTheFold,
  Grid,
  Loaded,
  MenuRow,
  ScrollBody,
  Section,
  useDisclosure,
} from '../../../shared/ui';
import { TemplateSheet, type Template } from '../../reportTemplates';
import { useReports } from '../hooks/useReports';

const ICONS: Record<ReportKey, LucideIcon> = {
  progress: TrendingUp,
  materials: Package,
  attendance: CalendarCheck,
  payroll: Banknote,
  ledger: BookOpen,
  quality: ShieldCheck,
  cashFlow: Wallet,
  productivity: Gauge,
  turnover: Users,
  variations: FileDiff,
  reconciliation: Scale,
  daily: ClipboardList,
};
const COLUMNS = { phone: 1, desk: 2 };

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { builtIn, saved, open } = useReports();
  const adding = useDisclosure<Template>();
  const rowOf = (template: Template): ReactElement => (
    <MenuRow
      key={template.key}
      icon={ICONS[template.source]}
      label={template.name}
      hint={
        template.id
          ? t('reportTemplates.madeFrom', {
              source: t(`reports.titles.${template.source}`),
            })
          : t(`reports.hints.${template.source}`)
      }
      onPress={() => open(template)}
    />
  );
  return (
    <>
      <ScrollBody>
        <Slot name="reports" props={{}} />
        <Section title={t('reports.builtIn')}>
          <Grid columns={COLUMNS} rowsInSight={6}>
            {builtIn.map(rowOf)}
          </Grid>
        </Section>
        {saved && (
          <BelowTheFold>
            <Section title={t('reportTemplates.title')}>
              <Loaded source={saved}>
                {templates => (
                  <Grid columns={COLUMNS}>
                    {templates.map(rowOf)}
                    <MenuRow
                      icon={Plus}
                      label={t('reportTemplates.add')}
                      hint={t('reportTemplates.addHint')}
                      onPress={() => adding.open(builtIn[0]!)}
                    />
                  </Grid>
                )}
              </Loaded>
            </Section>
          </BelowTheFold>
        )}
      </ScrollBody>
      {adding.value && (
        <TemplateSheet isNew model={adding.value} onClose={adding.close} />
      )}
    </>
  );
}
