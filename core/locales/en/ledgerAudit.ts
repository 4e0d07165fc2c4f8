export const ledgerAudit = {
  title: 'Audit',
  run: 'Run audit',
  againstStatement: 'Audit against a statement',
  emptyTitle: 'No audit has run yet',
  emptyHint:
    'An audit works out every entry’s hash again, and shows whether anything was changed or removed behind the app’s back. One also runs every night.',
  running: 'Checking',
  progress: '{{checked}} of {{total}} entries',
  intact: 'Intact',
  broken: 'Broken',
  intactTitle: 'The ledger is intact',
  brokenTitle: 'The chain is broken',
  runningTitle: 'Checking the ledger',
  brokenHint:
    'The database was changed from outside the app. Hold payouts, and ask whoever runs your server to compare these entries with a backup.',
  checked: 'Entries checked',
  started: 'Started',
  breakCount: 'Breaks found',
  keptHead: 'Compared with a statement up to',
  firstBreaks: 'The first {{count}} breaks',
  breaksTitle: 'Breaks',
  storedBalance: 'A party’s balance',
  others: 'Other recent audits',
  nightly: 'Nightly',
  byHand: 'Run by an admin',
  breaks: {
    entryChanged:
      'Changed after it was posted: its figures no longer match its hash.',
    linkBroken: 'It no longer follows from the entry before it.',
    entriesMissing: 'One or more entries just before it were removed.',
    entryUnsealed: 'It lies beyond the seal, so nothing vouches for it.',
    headForged: 'The seal at this entry was not made with the company’s key.',
    tailMissing: 'The chain was sealed at this entry, and it is gone.',
    chainRewritten:
      'The chain up to this entry is not the one that was sealed.',
    keptHeadMissing:
      'The statement reached this entry, and the ledger no longer has it. It was rolled back or rewritten.',
    balanceDiffers: 'The stored balance is not what the entries add up to.',
  },
  problems: {
    notAHash: 'A hash is 64 characters, each 0–9 or a–f.',
    headIncomplete: 'Give both seq and hash, or neither.',
    chainTooLong:
      'One call audits at most 1,000,000 entries. Start a background audit with POST /ledger/audits.',
    statementNotOurs:
      'That statement was not signed with this company’s key, or was changed since.',
  },
};
