import ChartPie from 'lucide-react-native/icons/chart-pie';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import {
  BelowTheFold,
  Button,
  Card,
  Grid,
  Loaded,
  MenuRow,
  Notice,
  ScrollBody,
  Text,
  useDisclosure,
} from '../../../shared/ui';
import { CategoryChart } from '../components/CategoryChart';
import { CategoryFigures } from '../components/CategoryFigures';
import { CostTile } from '../components/CostTile';
import { SplitSheet } from '../components/SplitSheet';
import { useBudget } from '../hooks/useBudget';
import { COST_FIGURES } from '../hooks/useCostWorking';
import { ProjectionBanner } from '../components/ProjectionBanner';

export function BudgetScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useBudget();
  const splitting = useDisclosure();
  return (
    <ScrollBody>
      <Loaded source={vm.costs}>
        {costs => (
          <>
            <ProjectionBanner costs={costs} />
            <Grid columns={{ phone: 2, desk: 4 }}>
              {COST_FIGURES.filter(figure => figure !== 'projectedCost').map(
                figure => (
                  <CostTile key={figure} costs={costs} figure={figure} />
                ),
              )}
            </Grid>
            <MenuRow
              icon={HandCoins}
              label={t('clientReceipts.title')}
              hint={t('clientReceipts.hint')}
              onPress={vm.openReceipts}
            />
            <BelowTheFold>
              <Card title={t('budget.byCategory')}>
                <CategoryChart costs={costs} />
                {costs.categories.some(({ budget }) => budget === null) && (
                  <Text tone="muted">{t('budget.splitHint')}</Text>
                )}
                {costs.categories.some(({ budget }) => Number(budget) < 0) && (
                  <Notice tone="waiting" text={t('budget.splitOutgrown')} />
                )}
                <View className="lg:self-start">
                  <Button
                    variant="secondary"
                    icon={ChartPie}
                    label={t('budget.split')}
                    onPress={splitting.open}
                  />
                </View>
              </Card>
              <CategoryFigures categories={costs.categories} />
            </BelowTheFold>
            {splitting.isOpen && (
              <SplitSheet
                costs={costs}
                currency={vm.currency}
                onSave={vm.saveSplit}
                onClose={splitting.close}
              />
            )}
          </>
        )}
      </Loaded>
    </ScrollBody>
  );
}
