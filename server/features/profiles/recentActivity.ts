import { sql } from 'drizzle-orm';
import type { RecentActivity } from '../../../core/contracts/profiles';
import type { CompanyContext } from '../../shared/context';
import { boqItems } from '../boq';
import { fieldNotes } from '../fieldNotes';
import { materials } from '../stock';
import type { Participant } from './participants';
import { siteRecords, type ScoredSite } from './siteRecords';

const RECENT_LINES = 20;
const ABOUT_LENGTH = 160;

export async function readRecentActivity(
  { tx, companyId }: CompanyContext,
  site: ScoredSite,
  participant: Participant,
): Promise<RecentActivity[]> {
  const { rows } = await tx.execute<RecentActivity>(sql`
    select recent.date::text, recent.kind, recent.count, recent.qty, about_id as "aboutId",
      left(coalesce(item.description, material.name, note.text), ${ABOUT_LENGTH}) as about,
      coalesce(item.unit, material.unit) as unit
    from (
      select date, kind, about_id, sum(count)::int as count, trim_scale(sum(qty)) as qty
      from ${siteRecords(site, participant)}
      group by date, kind, about_id
      order by date desc, kind desc, about_id desc limit ${RECENT_LINES}
    ) as recent
    left join ${boqItems} item on (item.company_id, item.id) = (${companyId}, about_id)
    left join ${materials} material on (material.company_id, material.id) = (${companyId}, about_id)
    left join ${fieldNotes} note on (note.company_id, note.id) = (${companyId}, about_id)
    order by recent.date desc, recent.kind desc, about_id desc`);
  return rows;
}
