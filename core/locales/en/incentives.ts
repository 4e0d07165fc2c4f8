export const incentives = {
  title: 'Incentives',
  incentive: 'Incentive',
  give: 'Give incentive',
  emptyTitle: 'No incentives yet',
  emptyHint: 'Reward a worker or a whole team. It is paid with their wages.',
  givenTo: 'Given to',
  givenBy: 'Given by',
  recipients: {
    workerId: 'A worker',
    gangId: 'A gang',
    workerIds: 'A team',
    partyId: 'A firm',
  },
  gang: 'Contractor’s gang',
  team: 'Workers in the team',
  teamOf: 'Team of {{size, quantity}}',
  split: 'Share it',
  splits: {
    equal: 'Equally',
    days: 'By days worked',
  },
  from: 'Count days from',
  fromHint: 'Left empty, from the first of the incentive’s month.',
  shares: 'Shares',
  dateHint: 'The payroll run that covers this day pays it.',
  lumpSumHint:
    'A firm’s incentive is a lump sum. It reaches their ledger once it is verified and approved, under Finance, Changes.',
  cancelled: 'Cancelled',
  cancel: 'Cancel incentive',
  keep: 'Keep it',
  cancelText:
    'It will not be paid. Any share that payroll has already approved comes off the next run.',
  problems: {
    oneRecipient: 'Choose one worker, one gang, one team or one firm.',
    beforeCountStarts: 'This can’t be before the day in “Count days from”.',
    incentiveIsPosted:
      'This incentive is on the firm’s ledger. An admin can offset its entry.',
    notOnCompanyPay:
      'Everyone chosen must be on the roll and paid by the company on {{date, day}}.',
    nobodyToShare:
      'Nobody can share this: none of them worked on the company’s pay on those days.',
  },
};
