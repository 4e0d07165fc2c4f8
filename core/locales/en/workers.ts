export const workers = {
  worker: 'Worker',
  left: 'Left',
  title: 'Workers',
  add: 'Add worker',
  edit: 'Edit worker',
  search: 'Search workers',
  filters: {
    working: 'On the roll',
    muster: 'Muster roll',
    piece: 'Piece rate',
    left: 'Left',
  },
  noneToPick: 'Add them first under Workforce, in Workers.',
  emptyTitle: 'No workers yet',
  emptyHint: 'Add your workers one by one, or import the list from a sheet.',
  emptyHintForReaders: 'A supervisor or an admin adds the site’s workers.',
  noneInGroup: 'No workers in this group',
  trade: 'Trade',
  tradeExamples: 'Mason, helper, bar bender',
  contractor: 'Contractor',
  ownGang: 'Own workers',
  pay: 'Pay',
  kind: 'Type',
  dailyWage: 'Daily wage',
  pieceRate: 'Rate per unit',
  rates: {
    muster: '{{rate}} a day',
    piece: '{{rate}} per unit',
  },
  noRate: 'No rate set',
  paidBy: 'Paid by',
  payers: {
    company: 'Company',
    contractor: 'Contractor',
  },
  companyPays: 'Paid by the company, through payroll.',
  contractorPays: 'Contractor pays',
  musterOnly: 'Paid by the contractor: on the muster, but not in your payroll.',
  details: 'Details',
  payHistory: 'Pay history',
  from: 'From {{date}}',
  joinedAt: 'Joined on',
  joinedHint: 'Attendance can be marked from this day.',
  leftAt: 'Last day',
  leftOn: 'Left on {{date}}',
  backOn: 'Back on',
  leave: 'Mark as left',
  leaveHint:
    'They come off the attendance sheet after this day. What they have earned is still paid.',
  clearLeftHint: 'Clear this if they never left.',
  rejoin: 'Rejoin',
  changePay: 'Change pay',
  startsOn: 'From',
  startsOnHint:
    'Earlier days keep their pay. To undo a change, enter the old pay from the same day.',
  delete: {
    title: 'Delete worker',
    text: 'Delete {{name}}? This works only for a worker with no attendance, pay or advances.',
    confirm: 'Delete',
  },
  erase: {
    title: 'Erase personal data',
    text: 'The name, phone, bank details and locations of {{name}} are erased for good, and they leave the roll. Their days, pay and balance stay under an anonymous reference.',
    confirm: 'Erase',
  },
  import: {
    button: 'Import',
    title: 'Import workers',
    hint: 'Each row needs a name, and a daily wage or a piece rate. Trade, contractor, phone and joining date are read too. You will see the list before anyone is added.',
  },
  problems: {
    dailyWageMissing: 'Enter the daily wage.',
    pieceRateMissing: 'Enter the piece rate.',
    payingContractorMissing: 'Choose the contractor who pays this worker.',
    gangNeedsContractor: 'Choose a contractor or a subcontractor.',
    vendorHasNoGang:
      'A vendor can’t have a gang. Take its workers out of the gang first.',
    leavesBeforeJoining:
      'The last day can’t be before they joined, on {{date, day}}.',
    rejoinsBeforeLeaving: 'Choose a day after they left, on {{date, day}}.',
    workerErased:
      'This worker’s personal data was erased, so the record can’t be changed.',
    wordNotKnown: '“{{word}}” is not understood here. Use one of: {{choices}}.',
    twoRatesGiven:
      'This row has both a daily wage and a piece rate. Keep one, or add a Type column.',
    wageNotDaily:
      '“{{title}}” doesn’t look like one day’s wage. Choose or add a “Daily wage” column.',
    workerNameRepeated:
      'There is already a {{name}}, on this site or higher in the sheet. This row adds another.',
    contractorIsNew:
      '{{name}} is not among your contractors, and will be added.',
  },
};
