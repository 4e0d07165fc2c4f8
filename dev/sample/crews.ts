import type { Trade } from './sample';

interface Particulars {
  gang?: Trade;
  isPaidByGang?: boolean;
  isOnPieceRate?: boolean;
  isOftenLate?: boolean;
  /** These three count working days from the project's start. */
  joins?: number;
  leaves?: number;
  rises?: number;
}

export type Hand = [name: string, trade: string, rate: number, Particulars?];

const civilGang = { gang: 'civil', isPaidByGang: true } as const;
const masonryGang = { gang: 'masonry', isOftenLate: true } as const;

/** One crew for each sample site, in their order. */
export const CREWS: Hand[][] = [
  [
    ['Ramesh Jadhav', 'Mason', 900, { rises: 60 }],
    ['Sunita Pawar', 'Helper', 600, { rises: 80 }],
    ['Imran Ansari', 'Carpenter', 950],
    ['Birju Paswan', 'Bar bender', 900],
    ['Ganesh More', 'Mixer operator', 800],
    ['Lakshmi Rathod', 'Helper', 600],
    ['Tukaram Shinde', 'Foreman', 1100],
    ['Manoj Yadav', 'Helper', 600, { leaves: 44 }],
    ['Deepak Sahu', 'Helper', 620, { joins: 47, leaves: 98 }],
    ['Santosh Kamble', 'Plasterer', 70, { isOnPieceRate: true, joins: 85 }],
    ['Vijay Chavan', 'Shuttering', 900, civilGang],
    ['Kailash Mandal', 'Helper', 600, civilGang],
    ['Raju Naik', 'Helper', 600, { ...civilGang, leaves: 72 }],
    ['Salim Shaikh', 'Mason', 900, { ...masonryGang, joins: 70 }],
    ['Arif Pathan', 'Helper', 600, { ...masonryGang, joins: 70 }],
  ],
  [
    ['Dattatray Gaikwad', 'Foreman', 1050, { rises: 75 }],
    ['Mangal Bhosale', 'Helper', 600],
    ['Suresh Vishwakarma', 'Carpenter', 950, { leaves: 104 }],
    ['Nitin Sawant', 'Mason', 900],
    ['Rekha Jadhav', 'Helper', 600, { joins: 20 }],
    ['Mohan Kumawat', 'Tile layer', 110, { isOnPieceRate: true, joins: 88 }],
    ['Yusuf Khan', 'Painter', 850, { gang: 'finishes', joins: 96 }],
  ],
  [
    ['Balu Waghmare', 'Chainman', 700],
    ['Hanumant Wadar', 'Digger', 90, { isOnPieceRate: true, joins: 12 }],
    ['Pappu Nishad', 'Excavator operator', 1000, civilGang],
    ['Shankar Oraon', 'Helper', 600, civilGang],
  ],
];
