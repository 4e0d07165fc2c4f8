export const openingBalances = {
  title: 'Opening balances',
  one: 'Opening balance',
  add: 'New opening balance',
  edit: 'Edit opening balance',
  delete: 'Delete opening balance',
  deleteText: 'Nothing was posted for it, so no balance changes.',
  owed: 'You owe them',
  owedHint:
    'Bills or wages passed and not yet paid, without retention. One person verifies this and another approves it.',
  advance: 'Advance still to recover',
  note: 'Where the figures come from',
  approveText:
    'These figures are posted to the ledger of {{name}}. After that, only an offset can take them back.',
  emptyTitle: 'No opening balances',
  emptyHint:
    'Starting in the middle of a project? An admin enters what each party was owed, and the retention and advances that they had.',
  problems: {
    openingIsEmpty: 'Enter at least one of the three amounts.',
    openingExists:
      'This party already has an opening balance on this project. Edit it, or offset it first.',
  },
};
