import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { ledgerApi } from '../../core/contracts/ledger';
import { addDays } from '../../core/domain/calendar';
import { NOTE_STORIES, type NoteStory } from './fieldNoteStories';
import { uploadPhoto } from './photos';
import {
  sampleToday,
  siteTime,
  type Happening,
  type Sample,
  type SampleSite,
} from './sample';

const DEGREES_PER_METRE = 1 / 111_000;

async function tell(
  sample: Sample,
  { project }: SampleSite,
  story: NoteStory,
  seed: number,
): Promise<void> {
  const { random, engineer, contractor, admin } = sample;
  const day = addDays(sampleToday(), -story.daysAgo);
  const capturedAt = siteTime(
    day,
    `${random.between(10, 16)}:${random.between(10, 59)}`,
  );
  const near = (degrees: number): number | null =>
    story.isIndoors
      ? null
      : degrees + random.between(-70, 70) * DEGREES_PER_METRE;
  const place = { lat: near(project.lat), lng: near(project.lng) };
  const { id } = await engineer.at(capturedAt).call(fieldNoteApi.create, {
    ...story,
    ...place,
    projectId: project.id,
    capturedAt,
    partyId: story.firm && sample.firms[story.firm].id,
    dueDate: story.daysToFix ? addDays(day, story.daysToFix) : null,
    photoIds: await Promise.all(
      Array.from({ length: story.photos ?? 0 }, (_, index) =>
        uploadPhoto(engineer, seed + 3 * index),
      ),
    ),
  });
  for (const [index, [action, fields]] of (story.steps ?? []).entries()) {
    const time = siteTime(addDays(day, index), '17:30');
    if (action === 'offset') {
      const { ledgerEntryId } = await admin.call(fieldNoteApi.read, { id });
      await admin
        .at(time)
        .call(ledgerApi.offset, { id: ledgerEntryId!, ...fields });
    } else {
      const author =
        action === 'dispute' || action === 'reportFix' ? contractor : engineer;
      await author.at(time).call(fieldNoteApi[action], { id, ...fields });
    }
  }
}

export const planFieldNotes = (sample: Sample): Happening[] =>
  sample.sites.flatMap((site, siteIndex) =>
    NOTE_STORIES.map((story, index) => ({
      date: addDays(sampleToday(), -story.daysAgo),
      act: () => tell(sample, site, story, index),
    })).filter(
      ({ date }, index) =>
        index % (3 * siteIndex + 1) === 0 && date >= site.project.startDate,
    ),
  );
