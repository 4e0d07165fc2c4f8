export const workers = {
  worker: 'Worker',
  left: 'Left',
  problems: {
    dailyWageMissing: 'Enter the daily wage.',
    pieceRateMissing: 'Enter the piece rate.',
    payingContractorMissing: 'Choose the contractor who pays this worker.',
    gangNeedsContractor: 'Choose a contractor or a subcontractor.',
    leavesBeforeJoining:
      'The last day can’t be before they joined, on {{date, day}}.',
    rejoinsBeforeLeaving: 'Choose a day after they left, on {{date, day}}.',
    workerErased:
      'This worker’s personal data was erased, so the record can’t be changed.',
  },
};
