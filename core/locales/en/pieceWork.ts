export const pieceWork = {
  title: 'Piece work',
  log: 'Log piece work',
  logged: 'Piece work logged',
  emptyTitle: 'No piece work yet',
  emptyHint:
    'What piece-rate workers do each day is logged here, and payroll pays it at their rate.',
  noWorkers:
    'Nobody here is on a piece rate yet. Add them under Workers first.',
  worth: 'At {{rate}}',
  aboveMeasured: 'Above measured progress',
  aboveMeasuredText:
    'This makes {{pieces}} of piece work, but only {{measured}} is measured on this item. You can save it; it will be flagged in payroll.',
  correct: 'Correct piece work',
  rightQty: 'Right quantity',
  rightQtyHint: 'For a wrong worker, item or date, enter 0 and log it again.',
  alreadyRun:
    'Payroll for this day is approved. The difference goes to the next run as arrears.',
  cancelled: 'Cancelled: {{reason}}',
  corrected: 'Was {{qty}}: {{reason}}',
  problems: {
    notOnPieceRate:
      'The company did not pay this worker by the piece on {{date, day}}. Check their pay.',
    pieceOnOtherSite: 'This item is not on the worker’s project.',
  },
};
