import type { NoteMove, NoteType } from '../../core/domain/fieldNotes';
import type { SampleFirm } from './sample';

type Step =
  | [
      action: NoteMove | 'charge' | 'reply' | 'dispute' | 'reportFix',
      fields?: object,
    ]
  | [action: 'offset', fields: { amount: string; reason: string }];

export interface NoteStory {
  type: NoteType;
  text: string;
  daysAgo: number;
  firm?: SampleFirm;
  penalty?: string;
  daysToFix?: number;
  photos?: number;
  isIndoors?: boolean;
  /** One a day, from the day of the note. */
  steps?: Step[];
}

export const NOTE_STORIES: NoteStory[] = [
  {
    type: 'quality',
    text: 'Honeycombing at the foot of column C7, third floor. Steel is showing on two faces.',
    daysAgo: 9,
    firm: 'civil',
    penalty: '12000',
    daysToFix: 5,
    photos: 2,
    steps: [
      ['assign', { text: 'Chip back to sound concrete and grout.' }],
      ['charge'],
      [
        'dispute',
        {
          text: 'The site generator failed during this pour, so our vibrator stopped.',
        },
      ],
      [
        'offset',
        {
          amount: '4000',
          reason: 'The generator log confirms a 20-minute cut.',
        },
      ],
    ],
  },
  {
    type: 'workmanship',
    text: 'Bedroom wall in flat 204 is 18 mm out of plumb.',
    daysAgo: 3,
    firm: 'masonry',
    penalty: '3500',
    daysToFix: 6,
    photos: 1,
    steps: [['assign']],
  },
  {
    type: 'quality',
    text: 'Hollow and cracked tiles in the first-floor lobby.',
    daysAgo: 12,
    firm: 'finishes',
    daysToFix: 7,
    photos: 1,
    steps: [
      ['assign'],
      ['resolve', { text: 'Fourteen tiles relaid and tapped.' }],
    ],
  },
  {
    type: 'quality',
    text: 'Shrinkage cracks on the podium slab; curing stopped after three days.',
    daysAgo: 4,
    firm: 'civil',
    penalty: '5000',
    daysToFix: 5,
    photos: 1,
    steps: [
      ['assign'],
      ['reportFix', { text: 'Cracks sealed, and the slab is ponded again.' }],
    ],
  },
  {
    type: 'safety',
    text: 'No guard rail at the lift shaft on the fourth floor.',
    daysAgo: 1,
    firm: 'civil',
    penalty: '2000',
    daysToFix: 1,
  },
  {
    type: 'quality',
    text: 'Damp patch below the basement pump room. Source not yet found.',
    daysAgo: 0,
    isIndoors: true,
  },
  {
    type: 'safety',
    text: 'Welding cable with bare joints is lying in water near the hoist.',
    daysAgo: 26,
    firm: 'services',
    penalty: '1500',
    daysToFix: 1,
    steps: [
      ['charge'],
      ['resolve', { text: 'Cable replaced and hung on hooks.' }],
      ['close'],
    ],
  },
  {
    type: 'quality',
    text: 'Step crack in the compound wall beside the main gate.',
    daysAgo: 33,
    firm: 'masonry',
    penalty: '6000',
    daysToFix: 10,
    photos: 1,
    steps: [
      ['assign'],
      [
        'close',
        { outcome: 'waived', reason: 'Our own transit mixer backed into it.' },
      ],
    ],
  },
  {
    type: 'workmanship',
    text: 'Cover blocks missing under the bottom steel of beam B12.',
    daysAgo: 19,
    firm: 'civil',
    daysToFix: 2,
    steps: [['assign'], ['reportFix'], ['resolve'], ['close']],
  },
  {
    type: 'workmanship',
    text: 'Kitchen waste pipe in flat 102 slopes the wrong way.',
    daysAgo: 15,
    firm: 'services',
    daysToFix: 4,
    steps: [
      ['assign'],
      ['resolve'],
      ['reopen', { text: 'Water still stands in the pipe.' }],
    ],
  },
];
