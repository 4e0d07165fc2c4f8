export const reportSchedules = {
  title: 'Schedules',
  one: 'Schedule',
  hint: 'Reports mailed every week or month',
  add: 'New schedule',
  edit: 'Edit schedule',
  schedule: 'Send on a schedule',
  emptyTitle: 'No schedules yet',
  emptyHint:
    'Choose a report and who should get it. It is mailed to them every week or month.',
  report: 'Report',
  frequency: 'How often',
  format: 'File',
  recipients: 'Send to',
  recipientsHint: 'Each gets only what their role may see.',
  unconfirmed: 'E-mail not confirmed',
  frequencies: {
    weekly: 'Weekly',
    monthly: 'Monthly',
  },
  when: {
    weekly: 'Last week’s goes now, then one every Monday.',
    monthly: 'Last month’s goes now, then one on every 1st.',
  },
  next: 'Next report',
  nextOn: 'Next on {{date}}',
  formats: { pdf: 'PDF', csv: 'CSV', xlsx: 'Excel' },
  mayNotSee: 'May not see this report',
  remove: 'Delete schedule',
  removeText: 'No more reports are sent, and its history goes too.',
  noHistory: 'Nothing sent yet',
  noHistoryHint: 'Each report that goes out is listed here.',
  retry: 'Try again',
  states: {
    waiting: 'Sending',
    sent: 'Sent',
    undelivered: 'Not sent',
  },
  reasons: {
    retrying: 'It could not be sent yet. We keep trying for three days.',
    gaveUp: 'It could not be sent for three days. Check the mail server.',
    rejected: 'The mail server refused the address or the file.',
    unconfirmed: 'They first need to confirm their e-mail address in Settings.',
    notAllowed: 'Their role may not see this report, or they were removed.',
    tooLong:
      'The report is too long for this kind of file. Choose CSV or a narrower template.',
  },
  mail: {
    subject: '{{report}}, {{project}}: {{period}}',
    attached:
      'The report “{{report}}” for {{project}} is attached. It covers {{period}}.',
    weekly:
      '{{company}} sends it to you every week through Plinthbook. To stop it, ask an admin there.',
    monthly:
      '{{company}} sends it to you every month through Plinthbook. To stop it, ask an admin there.',
  },
};
