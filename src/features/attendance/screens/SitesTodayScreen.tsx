import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Grid, KpiTile, Loaded, ScrollBody, Section } from '../../../shared/ui';
import { SiteCard } from '../components/SiteCard';
import { useSitesToday } from '../hooks/useSitesToday';

export function SitesTodayScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const figures = useSitesToday();
  return (
    <ScrollBody>
      <Loaded source={figures}>
        {({ total, sites, asOf }) => (
          <>
            <Section
              title={t('attendance.sites.asOf', {
                time: formats.dayAndTime(asOf),
              })}
            >
              <Grid columns={{ phone: 2, desk: 4 }}>
                <KpiTile
                  icon={Users}
                  value={formats.quantity(String(total.headcount))}
                  caption={t('attendance.sites.headcount')}
                  hint={t('attendance.sites.onRoll', { onRoll: total.onRoll })}
                />
                <KpiTile
                  icon={Banknote}
                  value={formats.money(total.wageCost)}
                  caption={t('attendance.sites.wageCost')}
                  hint={t('attendance.sites.wageCostHint')}
                />
                <KpiTile
                  icon={Clock}
                  value={formats.quantity(total.otHours)}
                  caption={t('attendance.overtimeHours')}
                />
                <KpiTile
                  icon={HandCoins}
                  value={formats.money(total.advances)}
                  caption={t('attendance.sites.advances')}
                />
              </Grid>
            </Section>
            <Section title={t('attendance.sites.bySite')}>
              <Grid columns={{ phone: 1, desk: 2 }} rowsInSight={1}>
                {sites.map(site => (
                  <SiteCard key={site.projectId} site={site} />
                ))}
              </Grid>
            </Section>
          </>
        )}
      </Loaded>
    </ScrollBody>
  );
}
