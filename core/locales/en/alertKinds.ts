export const alertKinds = {
  lowStock: {
    title: 'Low stock: {{material}}',
    text: '{{qty, quantity}} {{unit}} left. The reorder level is {{level, quantity}}.',
  },
  indentToApprove: {
    title: 'Indent to approve',
    text: '{{person}} needs material by {{date, day}}.',
  },
  indentRejected: {
    title: 'Indent {{number}} was rejected',
    text: 'Open it to see why. You can edit it and submit it again.',
  },
  countToApprove: {
    title: 'Stock count to approve',
    text: '{{person}} counted the store on {{date, day}}.',
  },
  orderToApprove: {
    title: 'Work order to approve',
    text: '{{amount, money}} of work for {{party}}.',
  },
  orderRejected: {
    title: 'Order {{number}} was rejected',
    text: 'Open it to see why. Editing it sends it for approval again.',
  },
  orderPlaced: {
    title: 'New work order',
    text: 'Order {{number}} is yours. Open it to see its items and rates.',
  },
  billToVerify: {
    title: 'Bill to verify',
    text: '{{amount, money}} from {{party}}.',
  },
  billToApprove: {
    title: 'Bill to approve',
    text: '{{amount, money}} from {{party}} is verified.',
  },
  claimSentBack: {
    title: 'Bill {{number}} was sent back',
    text: 'Open it to see why. You can change your claim.',
  },
  billPosted: {
    title: 'Bill {{number}} was approved',
    text: '{{amount, money}} is payable to you.',
  },
  changeToVerify: {
    title: 'Change order to verify',
    text: '{{amount, money}} for {{party}}.',
  },
  changeToApprove: {
    title: 'Change order to approve',
    text: '{{amount, money}} for {{party}} is verified.',
  },
  debitNoteToApprove: {
    title: 'Debit note to approve',
    text: '{{amount, money}} against {{party}}.',
  },
  openingToVerify: {
    title: 'Opening balance to verify',
    text: 'Check what {{party}} was owed at the start.',
  },
  openingToApprove: {
    title: 'Opening balance to approve',
    text: 'The starting figures for {{party}} are ready to post.',
  },
  payrollToApprove: {
    title: 'Payroll to approve',
    text: '{{person}} drafted {{amount, money}} of pay, up to {{date, day}}.',
  },
  noteAssigned: {
    title: 'Field note assigned',
    text: 'To put right: {{note}}',
  },
  noteCharged: {
    title: 'Penalty charged',
    text: '{{amount, money}} was charged to your ledger for: {{note}}',
  },
  noteDisputed: {
    title: 'Field note disputed',
    text: '{{party}} disagrees with: {{note}}',
  },
  noteFixReported: {
    title: 'Fix ready to check',
    text: '{{party}} says that this is put right: {{note}}',
  },
  noteReplied: {
    title: 'Reply to a field note',
    text: '{{person}} replied to: {{note}}',
  },
  noteOverdue: {
    title: 'Field note overdue',
    text: 'Due on {{date, day}} and not resolved: {{note}}',
  },
  payoutPaid: {
    title: 'Payout paid',
    text: '{{amount, money}} was paid to {{party}}.',
  },
  payoutFailed: {
    title: 'Payout failed',
    text: 'The bank refused {{amount, money}} for {{party}}.',
  },
  sumOpenAfterErasure: {
    title: 'A deleted account has a sum open',
    text: '{{amount, money}} is still to be settled with {{party}}.',
  },
  auditFailed: {
    title: 'The ledger audit failed',
    text: 'A posted entry was changed or removed. Check it before you pay anyone.',
  },
  bankDetailsChanged: {
    title: 'Bank details changed',
    text: '{{person}} changed the bank details of {{party}}.',
  },
};
