export const parties = {
  title: 'Parties',
  search: 'Search parties',
  add: 'Add party',
  edit: 'Edit party',
  emptyTitle: 'Add your first contractor or vendor',
  emptyHint: 'Progress, defects, deliveries and bills are all kept by party.',
  type: 'Type',
  phone: 'Phone',
  retention: 'Retention',
  retentionHint: 'Held back from each approved bill.',
  retentionOf: '{{pct}} retention',
  delete: 'Delete party',
  deleteText: '{{name}} can be deleted only if no record names them.',
  types: {
    contractor: 'Contractor',
    subcontractor: 'Subcontractor',
    vendor: 'Vendor',
    worker: 'Worker',
  },
  problems: {
    partyIsWorker: 'This party is a worker. Change them under Workforce.',
  },
};
