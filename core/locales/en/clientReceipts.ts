export const clientReceipts = {
  title: 'Client receipts',
  hint: 'What the client has paid',
  add: 'Record client receipt',
  edit: 'Edit client receipt',
  delete: 'Delete receipt',
  deleteText: '{{amount}} will no longer count in the cash flow.',
  receivedOn: 'Received on',
  reference: 'Cheque or bank reference',
  note: 'What it was for',
  emptyTitle: 'Record the first receipt',
  emptyHint:
    'The cash flow sets what the client pays you against what you pay out.',
};
