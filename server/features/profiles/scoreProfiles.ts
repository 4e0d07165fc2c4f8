import type {
  ParsedInputOf,
  OutputOf,
} from '../../../core/contracts/operation';
import type {
  Profile,
  profileApi,
  ProfileSummary,
} from '../../../core/contracts/profiles';
import { UNRESOLVED_STATES } from '../../../core/domain/fieldNotes';
import { notFound } from '../../../core/domain/refusal';
import {
  byStanding,
  NO_SHARE,
  noteEvidence,
  scoresOf,
  standingOf,
  type Evidence,
  type Share,
} from '../../../core/domain/scores';
import { isOnRoll } from '../../../core/domain/stints';
import type { MemberContext } from '../../shared/context';
import { acrossCores } from '../../shared/database/acrossCores';
import { refuseOtherParty } from '../parties';
import { readParticipants, type Participant } from './participants';
import { readRecentActivity } from './recentActivity';
import { findScoredSite, type ScoredSite } from './siteRecords';
import { readTallies, subjectIdsOf, type Tallies } from './tallies';

/** Firms and staff belong to the company. Those who work elsewhere, or have finished here, are not idle. */
function isTakingPart(
  participant: Participant,
  { today }: ScoredSite,
  tallies: Tallies,
): boolean {
  const { id, kind, crew } = participant;
  const hasCrew = crew.some(worker => isOnRoll(worker, today));
  return kind === 'worker'
    ? hasCrew
    : hasCrew ||
        tallies.withOpenOrder.has(id) ||
        tallies.acceptedDeliveries.has(id) ||
        subjectIdsOf(participant).some(each => tallies.activeDays.has(each)) ||
        (tallies.notes.get(id) ?? []).some(note =>
          UNRESOLVED_STATES.includes(note.state),
        );
}

function activeDaysOf(
  participant: Participant,
  site: ScoredSite,
  tallies: Tallies,
): Share {
  const { kind, crew } = participant;
  if (kind !== 'worker' && !isTakingPart(participant, site, tallies)) {
    return NO_SHARE;
  }
  const recorded = subjectIdsOf(participant).map(
    id => tallies.activeDays.get(id) ?? 0,
  );
  const share = { ...NO_SHARE };
  site.workingDays.forEach((day, index) => {
    if (kind !== 'worker' || crew.some(worker => isOnRoll(worker, day))) {
      share.of += 1;
      share.met += Number(
        recorded.some(days => Math.floor(days / 2 ** index) % 2),
      );
    }
  });
  return share;
}

function evidenceOf(
  participant: Participant,
  site: ScoredSite,
  tallies: Tallies,
): Evidence {
  const { id, kind, crew } = participant;
  const isVendor = kind === 'vendor';
  const arrivals = isVendor
    ? [tallies.onTimeDeliveries.get(id)]
    : crew.map(worker => tallies.onTimeMarks.get(worker.workerId));
  return {
    onTime: arrivals.reduce<Share>(
      (sum, { met, of } = NO_SHARE) => ({
        met: sum.met + met,
        of: sum.of + of,
      }),
      NO_SHARE,
    ),
    acceptedDeliveries:
      (isVendor && tallies.acceptedDeliveries.get(id)) || NO_SHARE,
    activeDays: activeDaysOf(participant, site, tallies),
    ...noteEvidence(tallies.notes.get(id) ?? [], site.today),
  };
}

function summarise(
  { id, kind, name, role, trade }: Participant,
  evidence: Evidence,
): ProfileSummary {
  const scores = scoresOf(kind, evidence);
  return { id, kind, name, role, trade, scores, ...standingOf(scores) };
}

export async function listProfiles(
  context: MemberContext,
  { projectId }: ParsedInputOf<typeof profileApi.list>,
): Promise<OutputOf<typeof profileApi.list>> {
  const site = await findScoredSite(context, projectId);
  const [participants, tallies] = await Promise.all([
    readParticipants(context, projectId),
    acrossCores(context, () => readTallies(context, site)),
  ]);
  const items = participants
    .filter(each => isTakingPart(each, site, tallies))
    .map(each => summarise(each, evidenceOf(each, site, tallies)))
    .sort(byStanding);
  return { since: site.since, items };
}

export async function readProfile(
  context: MemberContext,
  { projectId, id }: ParsedInputOf<typeof profileApi.read>,
): Promise<Profile> {
  const site = await findScoredSite(context, projectId);
  refuseOtherParty(context, id);
  const [participant] = await readParticipants(context, projectId, id);
  if (!participant) {
    throw notFound();
  }
  const evidence = evidenceOf(
    participant,
    site,
    await readTallies(context, site, participant),
  );
  return {
    ...summarise(participant, evidence),
    since: site.since,
    evidence,
    recent: await readRecentActivity(context, site, participant),
  };
}
