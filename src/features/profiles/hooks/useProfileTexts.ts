import type {
  Profile,
  ProfileSummary,
} from '../../../../core/contracts/profiles';
import type { ScoreName } from '../../../../core/domain/scores';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';

interface ProfileTexts {
  flag: { label: string; tone: 'problem' };
  figureOf(score: number | null): string;
  roleOf(profile: ProfileSummary): string;
  /** How a score was reached, or why there is none. */
  explain(profile: Profile, name: ScoreName): string;
}

export function useProfileTexts(): ProfileTexts {
  const { t } = useTranslation();
  const formats = useFormats();

  function explainQuality({
    acceptedDeliveries,
    openQualityNotes: count,
  }: Profile['evidence']): string {
    const notes =
      count > 0
        ? t('profiles.working.openNotes', { count })
        : t('profiles.working.noOpenNotes');
    return acceptedDeliveries.of > 0
      ? `${t('profiles.working.accepted', acceptedDeliveries)} ${notes}`
      : notes;
  }

  return {
    flag: { label: t('profiles.needsAttention'), tone: 'problem' },
    figureOf: score => (score === null ? '–' : String(Math.round(score))),
    roleOf: ({ kind, role, trade }) =>
      kind === 'staff'
        ? t(role ? `common.roles.${role}` : 'profiles.groups.staff')
        : (trade ?? t(`parties.types.${kind}`)),
    explain({ kind, evidence, since }, name) {
      if (name === 'quality') {
        return explainQuality(evidence);
      }
      const share = {
        punctuality: evidence.onTime,
        reliability: evidence.resolvedInTime,
        activity: evidence.activeDays,
      }[name];
      const whose = kind === 'staff' ? 'worker' : kind;
      const topic = name === 'punctuality' ? whose : name;
      return t(`profiles.${share.of > 0 ? 'working' : 'unscored'}.${topic}`, {
        ...share,
        date: formats.day(since),
      });
    },
  };
}
