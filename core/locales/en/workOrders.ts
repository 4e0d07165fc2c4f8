export const workOrders = {
  section: 'Orders',
  one: 'Work order',
  numbered: 'Order {{number}}',
  add: 'New order',
  edit: 'Edit order',
  emptyTitle: 'No work orders yet',
  emptyHint:
    'An order fixes what a firm will do and at which rates. Its bills then come from logged progress.',
  emptyOwnHint:
    'The orders that you are given on this project will appear here.',
  title: 'Title',
  titleExample: 'Masonry and plaster',
  items: 'BOQ items',
  lines: 'Items',
  summary: 'Summary',
  place: 'Place order',
  send: 'Send for approval',
  leftToOrder: '{{qty}} left to order',
  boqRate: 'BOQ: {{rate}}',
  range: 'Items {{from}} to {{to}} of {{total}}',
  previousItems: 'Previous',
  nextItems: 'Next',
  unfinished: 'Other items still need a quantity or a rate.',
  noItems: 'No items',
  aboveBoqPill: 'Above BOQ',
  aboveBoq: 'More is ordered than the BOQ holds',
  aboveBoqBy: 'Orders exceed the BOQ by {{qty}}',
  showItems: 'Show items',
  ordered: 'Ordered',
  measured: 'Measured',
  billed: 'Billed',
  unbilled: 'Left to bill',
  onOpenBill: '{{qty}} is on a bill that is not approved yet',
  states: {
    waiting: 'To approve',
    inForce: 'In force',
  },
  approveText: 'This orders {{amount}} of work from {{name}}.',
  close: 'Close order',
  closeText:
    'Nothing more can be billed on it, and what is left no longer counts as committed. You can reopen it.',
  reopen: 'Reopen order',
  remove: 'Delete order',
  removeText: 'The order and its rates will be gone for good.',
  problems: {
    itemRepeated: 'Each BOQ item may appear only once.',
    workersAreNotBilled: 'Workers are paid through payroll. Choose a firm.',
    orderClosed: 'This order is closed. An admin can reopen it.',
    orderNotInForce:
      'This order is not in force. It needs an admin’s approval.',
    orderIsBilled:
      'This order has bills, so its items are fixed. Raise a variation to change a quantity.',
    orderHasOpenBills:
      'A bill on this order is still open. Approve or delete that one first.',
    itemNotOnOrder: 'One of these items is not on the order.',
    omissionBelowBilled:
      'Only {{left, quantity}} of “{{item}}” is on no bill, so no more can be omitted.',
    correctionBelowBilled:
      'This work is on a bill, so at most {{left, quantity}} can be taken back. First certify less on that bill, or offset it.',
  },
};
