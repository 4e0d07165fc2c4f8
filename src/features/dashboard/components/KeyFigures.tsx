import BrickWall from 'lucide-react-native/icons/brick-wall';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Grid, KpiTile, Section } from '../../../shared/ui';
import { COST_FIGURES, CostTile } from '../../budget';
import type { ProgressFigure } from '../hooks/useProgressWorking';
import type { Standing } from '../hooks/useStanding';

interface KeyFiguresProps {
  standing: Standing;
  onExplain(figure: ProgressFigure): void;
}

export function KeyFigures({
  standing: { costs, productionRate, remainingValue },
  onExplain,
}: KeyFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { shortMoney } = useFormats();
  return (
    <Section title={t('dashboard.keyFigures')}>
      <Grid columns={{ phone: 2, desk: costs ? 6 : 2 }}>
        {costs &&
          COST_FIGURES.map(figure => (
            <CostTile key={figure} costs={costs} figure={figure} />
          ))}
        <KpiTile
          icon={Gauge}
          value={shortMoney(productionRate)}
          caption={t('dashboard.productionRate')}
          hint={t('dashboard.perDay')}
          onPress={() => onExplain('productionRate')}
        />
        {!costs && (
          <KpiTile
            icon={BrickWall}
            value={shortMoney(remainingValue)}
            caption={t('dashboard.remainingValue')}
            onPress={() => onExplain('estimatedCompletion')}
          />
        )}
      </Grid>
    </Section>
  );
}
