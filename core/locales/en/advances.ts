export const advances = {
  title: 'Advances',
  one: 'Advance',
  give: 'Give advance',
  worker: 'Worker',
  given: 'Given',
  givenBy: 'Given by',
  givenTo: 'Given to',
  recovered: 'Recovered',
  outstanding: 'Outstanding',
  left: '{{amount}} to recover',
  note: 'Note',
  recovery: 'Recovery',
  recoveryPct: 'Recover in instalments of',
  recoveryHint:
    'The share of each bill or pay that goes to this advance. Left empty, it is recovered as soon as possible.',
  byInstalments: '{{pct}} of each bill or pay',
  atOnce: 'From the next bill or pay',
  amountHint:
    'Money that has been handed over. It is posted to {{project}} at once.',
  mistakeHint: 'Given by mistake? An admin can offset its ledger entry.',
  emptyTitle: 'No advances yet',
  emptyHint:
    'Record money given ahead of work. It comes off the next bills or pay by itself.',
  problems: {
    advanceToOtherSite:
      'This worker is on another project. Give the advance there, so that their pay can recover it.',
  },
};
