import type { ReactElement } from 'react';
import { SCORES_OF } from '../../../../core/domain/scores';
import { useTranslation } from '../../../shared/application/translation';
import {
  BelowTheFold,
  Grid,
  HeroBanner,
  Loaded,
  ScrollBody,
} from '../../../shared/ui';
import type { ProfileViewModel } from '../hooks/useProfile';
import { useProfileTexts } from '../hooks/useProfileTexts';
import { RecentDays } from './RecentDays';
import { ScoreCard } from './ScoreCard';

const DESK_COLUMNS = { contractor: 2, worker: 2, vendor: 3, staff: 1 };

export function ProfileBody({ vm }: { vm: ProfileViewModel }): ReactElement {
  const { t } = useTranslation();
  const { figureOf, roleOf } = useProfileTexts();
  return (
    <ScrollBody>
      <Loaded source={vm.profile}>
        {profile => (
          <>
            <HeroBanner
              eyebrow={`${roleOf(profile)} · ${t('profiles.overall')}`}
              figure={t('profiles.outOf', { score: figureOf(profile.overall) })}
              caption={t(
                profile.overall === null
                  ? 'profiles.noScores'
                  : 'profiles.overallHint',
                { project: vm.projectName },
              )}
            />
            <Grid columns={{ phone: 1, desk: DESK_COLUMNS[profile.kind] }}>
              {SCORES_OF[profile.kind].map(name => (
                <ScoreCard key={name} profile={profile} name={name} />
              ))}
            </Grid>
            <BelowTheFold>
              <RecentDays profile={profile} onOpenNote={vm.openNote} />
            </BelowTheFold>
          </>
        )}
      </Loaded>
    </ScrollBody>
  );
}
