export const approvalQueue = {
  section: 'Approvals',
  emptyTitle: 'Nothing waits for you',
  emptyHint:
    'Whatever you need to verify or approve, on any project, appears here.',
  what: 'What',
  who: 'From or for',
  since: 'Since',
  steps: {
    verify: 'To verify',
    approve: 'To approve',
  },
  kinds: {
    bill: 'Bill',
    changeOrder: 'Change',
    debitNote: 'Debit note',
    openingBalance: 'Opening balance',
    workOrder: 'Order',
    indent: 'Indent',
    stockCount: 'Stock count',
    payrollRun: 'Payroll',
  },
  dates: {
    indent: 'Needed by {{date}}',
    stockCount: 'Counted on {{date}}',
    payrollRun: 'Wages to {{date}}',
  },
};
