export const alerts = {
  title: 'Alerts',
  all: 'All',
  unread: 'Unread',
  isNew: 'New',
  markAllRead: 'Mark all read',
  emptyTitle: 'You are up to date',
  emptyHint: 'When something needs you, it shows up here.',
  switchedTo: 'Switched to {{project}}',
  formerMember: 'A former member',
  several: 'Several new alerts',
  permission: {
    unasked: 'Get a notification on this device when something needs you.',
    turnOn: 'Turn on',
    blockedOnPhone: 'Notifications are off in this phone’s settings.',
    blockedInBrowser:
      'This browser blocks our notifications. Allow them in the site settings, beside the address.',
    openSettings: 'Open settings',
    unavailable: 'This browser can’t show notifications. The phone app can.',
  },
  choices: {
    title: 'Notifications',
    intro: 'Every alert appears under the bell. Choose how else you are told.',
    push: 'Notify me',
    pushHint: 'On each device where Plinthbook is open.',
    mail: 'E-mail me',
    mailHint: 'When an alert is still unread after {{minutes}} minutes.',
    unconfirmed: 'Confirm your e-mail address in Settings to get these.',
    security:
      'You are always told of a failed ledger audit and of changed bank details.',
  },
  groups: {
    stock: 'Low stock',
    approvals: 'Waiting approvals',
    notes: 'Field notes',
    payments: 'Payments',
  },
  mail: {
    subject_one: '{{company}}: {{title}}',
    subject_other: '{{company}}: {{count}} unread alerts',
    more: 'And {{number}} more.',
    footer:
      'Open your alerts: {{url}}\nChoose what we mail you: {{choicesUrl}}',
  },
};
