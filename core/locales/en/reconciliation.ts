export const reconciliation = {
  title: 'Reconciliation',
  lost: 'Cost of waste',
  lostHint:
    'Use above norm, wastage in the store and what counts can’t explain',
  emptyTitle: 'Nothing to reconcile yet',
  emptyHint:
    'Receive and issue material, and set norms on BOQ items. Use is then compared with progress.',
  book: 'Where it went',
  received: 'Received',
  issued: 'Issued',
  wasted: 'Wasted',
  wastedInStore: 'Wasted in the store',
  unexplained: 'Unexplained',
  againstNorm: 'Against the norm',
  expected: 'Expected from progress',
  expectedShort: 'Expected',
  allowedWaste: 'Allowed waste',
  outsideNorms: 'Issued to items with no norm',
  excess: 'Over norm',
  overBy: '{{pct}} over norm',
  withinNorm: 'Within norm',
  noNormedWork: 'No work with a norm',
  contractors: 'By contractor',
  unusedHint:
    'Material that is issued but not yet built in also shows as over norm. Log progress and returns before you charge.',
  charge: 'Draft debit note for {{amount}}',
  charged: '{{qty}} is already on debit notes',
  drafted: 'Debit note drafted for an admin to approve',
  debitReason: '{{material}} used above the norm: {{qty, quantity}} {{unit}}',
  use: {
    title: 'Use',
    groups: {
      vendor: 'Vendors',
      contractor: 'Contractors',
      boqItem: 'BOQ items',
    },
    allMaterials: 'All materials',
    rejection: 'Rejected',
    rejected: '{{pct}} rejected',
    at: '{{rate}} on average',
    emptyTitle: 'Nothing to compare yet',
    emptyHint:
      'Receive and issue material to see who supplies it and who uses it.',
  },
  norms: {
    title: 'Material norms',
    add: 'Add norm',
    edit: 'Edit norm',
    delete: 'Delete norm',
    deleteText:
      'Use of {{name}} on this item will no longer be compared with progress.',
    empty:
      'Say how much material one unit of this item takes, and use above it shows up as money.',
    qtyPerUnit: 'Quantity for 1 {{unit}}',
    anyUnit: 'unit',
    line: 'For 1 {{unit}} · {{pct}} waste allowed',
  },
  problems: {
    noExcessToCharge: 'There is no use above the norm left to charge.',
  },
};
