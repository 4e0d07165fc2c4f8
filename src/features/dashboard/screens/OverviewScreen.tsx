import type { ReactElement } from 'react';
import { SliceQuickActions } from '../../../shared/slots/SliceQuickActions';
import {
  BelowTheFold,
  Grid,
  Loaded,
  ScrollBody,
  useDisclosure,
  usePullToRefresh,
} from '../../../shared/ui';
import { Attention } from '../components/Attention';
import { CompletionBanner } from '../components/CompletionBanner';
import { FinishCard } from '../components/FinishCard';
import { FirstSteps } from '../components/FirstSteps';
import { KeyFigures } from '../components/KeyFigures';
import { ProgressSheet } from '../components/ProgressSheet';
import { Trends } from '../components/Trends';
import { useOverview } from '../hooks/useOverview';
import type { ProgressFigure } from '../hooks/useProgressWorking';

export function OverviewScreen(): ReactElement {
  const vm = useOverview();
  const explaining = useDisclosure<ProgressFigure>();
  const refreshControl = usePullToRefresh({
    ...vm.standing,
    refresh: vm.refresh,
  });
  return (
    <>
      <ScrollBody refreshControl={refreshControl}>
        <FirstSteps />
        <Loaded source={vm.standing}>
          {standing => (
            <>
              <Grid columns={{ phone: 1, desk: 2 }}>
                <CompletionBanner
                  standing={standing}
                  onPress={() => explaining.open('percentComplete')}
                />
                <FinishCard
                  standing={standing}
                  project={vm.project}
                  today={vm.today}
                  onExplain={explaining.open}
                />
              </Grid>
              <BelowTheFold>
                <Attention
                  standing={standing}
                  onExplainFinish={() => explaining.open('likelyFinish')}
                />
                <KeyFigures standing={standing} onExplain={explaining.open} />
                <Trends standing={standing} />
              </BelowTheFold>
              {explaining.value && (
                <ProgressSheet
                  standing={standing}
                  figure={explaining.value}
                  onClose={explaining.close}
                />
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
      <SliceQuickActions />
    </>
  );
}
