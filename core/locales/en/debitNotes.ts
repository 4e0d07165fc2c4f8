export const debitNotes = {
  title: 'Debit notes',
  one: 'Debit note',
  add: 'New debit note',
  edit: 'Edit debit note',
  remove: 'Delete debit note',
  removeText: 'This draft will be gone for good. The party has not seen it.',
  reasonHint: 'The party sees this once an admin approves the note.',
  approveText:
    '{{amount}} comes off the balance of {{name}}. After that, only an offset can take it back.',
  emptyTitle: 'No debit notes yet',
  emptyHint:
    'Charge a party for material, damage or a service. It posts when an admin approves it.',
};
