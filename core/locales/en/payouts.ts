export const payouts = {
  title: 'Payouts',
  one: 'Payout',
  add: 'New payout',
  pay: 'Pay',
  search: 'Search by name or reference',
  emptyTitle: 'No payouts here yet',
  emptyHint:
    'Once a bill or a payroll run is approved, pay it by bank, in cash or by cheque.',
  states: {
    pending: 'Pending',
    processing: 'Processing',
    paid: 'Paid',
    failed: 'Failed',
    cancelled: 'Cancelled',
    returned: 'Returned',
  },
  methods: {
    bank: 'Bank',
    cash: 'Cash',
    cheque: 'Cheque',
  },
  references: {
    bank: 'Bank’s reference',
    cash: 'Voucher number',
    cheque: 'Cheque number',
  },
  beneficiary: 'Beneficiary',
  method: 'Pay by',
  state: 'Status',
  project: 'Project',
  reference: 'Our reference',
  inFlight: 'Already on its way',
  available: 'Available',
  fee: 'Fee',
  total: 'Total you pay',
  review: 'Review',
  confirmTitle: 'Confirm payout',
  record: 'Record payment',
  confirmed: 'Payout confirmed',
  recorded: 'Payment recorded',
  offline: 'Payouts need a connection. Nothing is kept to send later.',
  uncovered: 'Their balance has fallen since this was confirmed',
  waitingForBatch:
    'The amount is set aside. Put it in a batch to send it to your bank.',
  waitingForBank:
    'Waiting for the bank. The amount stays set aside until it answers.',
  freed: 'Nothing was posted, and the amount is available again.',
  cameBack: 'The money came back, and is owed again.',
  details: 'Details',
  settles: 'Entries that it pays',
  history: 'Timeline',
  run: 'Payroll run',
  open: 'Open',
  cancel: 'Cancel payout',
  keep: 'Keep it',
  cancelText:
    'It has not gone to the bank. The amount becomes available again.',
  settle: 'Record bank’s answer',
  outcome: 'The bank says',
  failureReason: 'Why it failed',
  settled: 'Bank’s answer recorded',
  failWarning:
    'Choose this only if the bank has refused it. No answer is not a failure: paying again could pay twice.',
  pendingTile: '{{count}} to send',
  processingTile: '{{count}} with the bank',
  count_one: '{{count}} payout',
  count_other: '{{count}} payouts',
  settings: {
    fees: 'Fee for each bank payout',
    setFees: 'Set fees',
    changeFees: 'Change fees',
    feesMissing:
      'First say what your bank charges for a payout. Enter 0 if it is free.',
    flat: 'Flat fee',
    pct: 'Percent of the amount',
    cap: 'At most',
    noCap: 'No cap',
    feesHint:
      'Your company pays the fee on top. The party gets the whole amount.',
  },
  biometrics: {
    use: 'Leave it empty to use your fingerprint or face.',
    label: 'Confirm by fingerprint or face',
    hint: 'In place of the PIN, on this phone, until you sign out or change the PIN.',
    turnOn: 'Turn on',
    prompt: 'Confirm that it is you',
  },
  wages: {
    see: 'See payouts',
    pay: 'Pay this run',
    workers: 'Workers paid now',
    amount: 'Wages',
    setOff: 'Set off since approval',
    nothingDue: 'Workers with nothing due',
    inFlight_one: '{{count}} worker’s payout is not settled yet.',
    inFlight_other: '{{count}} workers’ payouts are not settled yet.',
    leftOut_one:
      '{{count}} worker has no bank details and is left out. Add them, or pay the rest in cash afterwards.',
    leftOut_other:
      '{{count}} workers have no bank details and are left out. Add them, or pay the rest in cash afterwards.',
  },
  problems: {
    aboveAvailable: 'Only {{available, money}} is available to pay.',
    owesOnOtherProject:
      'They owe you on another project, so only {{available, money}} is available to pay.',
    noBankDetails: 'Add their bank details first, or pay in cash or by cheque.',
    feesNotSet: 'Set your bank’s fees before the first payout.',
    quoteUsed: 'This payout is already confirmed. It was not made again.',
    quoteExpired:
      'This quote has expired, and nothing was paid. Review the payout again.',
    quoteVoid:
      'Their bank details have changed, and nothing was paid. Review the payout again.',
    referenceNeeded: 'Enter the reference of the payment.',
    paymentRecordedBefore:
      'This amount is already recorded for them under this number.',
    onlyBankCanFail:
      'This payout goes straight to the bank, so only the bank can say that it failed.',
    runNotApproved: 'Approve the run before you pay it.',
    nobodyToPay: 'Nobody in this run is left to pay this way.',
    runPaymentChanged:
      'Amounts or bank details have changed, and nothing was paid. Check the new figures.',
    biometricsFailed:
      'The phone could not use your fingerprint or face. Use your PIN.',
  },
};
