export const payoutBatches = {
  title: 'Bank batches',
  one: 'Bank batch',
  add: 'New batch',
  emptyTitle: 'No batches yet',
  emptyHint:
    'Gather pending payouts into a batch, and take its file to your bank.',
  nonePendingTitle: 'Nothing is waiting',
  nonePendingHint:
    'Bank payouts of every project wait here once they are confirmed.',
  selectAll: 'Select all',
  selectNone: 'Select none',
  create: 'Make batch',
  createText:
    '{{payouts}}, {{amount}} in all. Once in a batch, a payout can’t be cancelled.',
  open: '{{count}} to settle',
  failed: '{{count}} failed',
  settled: 'Settled',
  send: '1. Take the file to your bank',
  sendHint:
    'Upload one format, once, just as it is saved. Saving again gives the same references.',
  formats: {
    csv: 'Save CSV',
    xml: 'Save XML',
  },
  answer: '2. Record the bank’s answer',
  answerHint: 'Import the bank’s result sheet, or open each payout below.',
  import: 'Import result sheet',
  importHint:
    'A CSV or Excel file from your bank, with our reference, the status and the bank’s reference for each payout.',
  settle: 'Settle payouts',
  settleHint:
    'Paid ones post to the ledger. Failed ones become available again.',
  problems: {
    payoutNotPending:
      'One of these payouts is no longer pending, so no batch was made.',
    batchSettled:
      'Every payout in this batch is settled, so there is nothing to send.',
    resultNotInBatch: 'No payout in this batch has this reference.',
    resultRepeated:
      'This payout is on more than one row. Ask the bank, then settle it by hand.',
    resultStatusUnknown:
      '“{{status}}” is not clearly paid or failed. Settle this one by hand.',
    resultNotFinal: 'The bank has not finished with this one.',
    resultRecordedBefore: 'This answer is already recorded.',
    resultIsOfDuplicate:
      'Refused as a duplicate, so the first one may have been paid. Ask the bank.',
    resultAgainstPaid:
      'This one is recorded as paid. If the money came back, offset its ledger entry.',
    resultAgainstFailed:
      'The bank paid this one, but it is recorded as failed. Don’t pay it again: record it as a cheque payment with the bank’s reference.',
    resultAmountDiffers:
      'The amount differs from the payout’s {{amount, money}}.',
    resultLacksReference:
      'It is marked paid, but has no reference from the bank.',
    resultsStale:
      'Some of these payouts were settled after the preview. Choose the file again.',
  },
};
