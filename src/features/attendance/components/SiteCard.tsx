import type { ReactElement } from 'react';
import type { SiteToday } from '../../../../core/contracts/attendance';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Card, DetailRow, Panel } from '../../../shared/ui';
import { TallyBar } from './TallyBar';

export function SiteCard({ site }: { site: SiteToday }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card
      title={site.projectName}
      pill={{
        label: t('attendance.sites.inOf', {
          headcount: site.headcount,
          onRoll: site.onRoll,
        }),
        tone: site.unmarked > 0 ? 'waiting' : 'neutral',
      }}
    >
      <TallyBar tally={site} unmarkedCount={site.unmarked} />
      <Panel>
        <DetailRow
          label={t('attendance.sites.wageCost')}
          value={formats.money(site.wageCost)}
        />
        <DetailRow
          label={t('attendance.sites.advances')}
          value={formats.money(site.advances)}
        />
      </Panel>
    </Card>
  );
}
