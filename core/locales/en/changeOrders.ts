export const changeOrders = {
  section: 'Changes',
  one: 'Change order',
  numbered: 'Change {{number}}',
  add: 'New change order',
  edit: 'Edit change order',
  raise: 'Raise a variation',
  emptyTitle: 'No change orders yet',
  emptyHint:
    'Record extra or omitted work, with what it does to cost and end date.',
  emptyOwnHint: 'Changes to your work appear here once they are approved.',
  sort: 'Type',
  sorts: {
    lumpSum: 'Lump sum',
    variation: 'Variation',
  },
  sortHints: {
    lumpSum:
      'An agreed amount. It goes straight to the ledger and is never billed.',
    variation:
      'Changes quantities on an order and the BOQ. It is paid through bills.',
  },
  omissionHint: 'Below zero for an omission.',
  extraDays: 'Days added to the project',
  extraDaysHint: 'Approval moves the planned end. Below zero saves time.',
  days_one: '{{signed}} day',
  days_other: '{{signed}} days',
  noDays: 'No change',
  endDate: 'Effect on end date',
  cost: 'Effect on cost',
  time: 'Time',
  nowEnds: 'Now {{date}}',
  waiting: '{{figure}} waiting',
  qtyChange: 'Change',
  addLine: 'Add an item',
  onOrder: '{{qty}} ordered at {{rate}}.',
  newToOrder: 'New to this order.',
  openOrder: 'Open',
  approveText: {
    lumpSum:
      'The balance of {{name}} changes by {{amount}}. After that, only an offset can take it back.',
    variation:
      'The order of {{name}} changes by {{amount}}, and the BOQ’s quantities with it.',
  },
  endMoves: 'The planned end moves to {{date}}.',
  remove: 'Delete change order',
  removeText: 'It has changed nothing yet, and will be gone for good.',
  problems: {
    changeIsZero: 'Enter a change above or below zero.',
    lumpSumIsEmpty: 'Enter an amount, or days for an extension of time alone.',
    lumpSumHasNoLines:
      'A lump sum has no items. Raise a variation to change quantities.',
    chooseOrderToVary: 'Choose the open work order that this changes.',
    newItemNeedsRate: 'This item is new to the order, so it needs a rate.',
    rateIsTheOrders:
      'The order’s rate for “{{item}}” is {{rate, quantity}}, and a variation must use it. Edit the variation and save it at that rate.',
    changeEndsBeforeStart:
      'This would move the project’s planned end to before its start.',
  },
};
