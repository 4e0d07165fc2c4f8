export const members = {
  title: 'Members and roles',
  invites: 'Invites',
  invite: 'Invite someone',
  send: 'Send invite',
  search: 'Search members',
  role: 'Role',
  firm: 'Firm',
  you: '{{name}} (you)',
  unconfirmed: 'Address not confirmed: gets no reports or alerts by mail',
  notConfirmed: '{{email}} (not confirmed)',
  roleHints: {
    admin: 'Everything, including money, approvals and members',
    engineer: 'Progress, field notes, indents, verifying bills and reports',
    storekeeper: 'Receiving and issuing material, and wastage',
    supervisor: 'Attendance, overtime and advances to workers',
    contractor: 'Only their own firm’s ledger, bills and notes',
  },
  remove: 'Remove from company',
  removeText:
    '{{name}} loses access at once. What they recorded stays, but anything not yet synced from their phone can’t arrive.',
  emptyTitle: 'No open invites',
  emptyHint:
    'Invite your engineers, storekeepers, supervisors and contractors by e-mail.',
  sent: 'Invite sent',
  sentText:
    'We mailed this code to {{email}}. It works once, for that address only, until {{time}}. It won’t be shown again.',
  share: 'Share invite',
  copied: 'Invite copied',
  expired: 'Expired',
  until: 'Open until {{time}}',
  resend: 'Send again',
  revoke: 'Revoke',
  revokeTitle: 'Revoke this invite?',
  revokeText: 'The code sent to {{email}} will stop working.',
  inviteMail: {
    subject: 'Join {{company}} on Plinthbook',
    text: 'Your Plinthbook invite code is:\n\n{{code}}\n\nOpen the app or {{url}}, sign in or create an account as {{email}}, and enter the code. It works once, for 7 days.\n\nRole: {{role}}\nCompany: {{company}}',
  },
  problems: {
    contractorNeedsFirm: 'Choose the firm that this contractor works for.',
    lastAdmin: 'A company needs an admin. Make another member an admin first.',
    alreadyMember: 'This address is already a member.',
    unknownInvite:
      'No invite to {{email}} has this code. Check both, or ask for a new invite.',
    inviteExpired: 'This invite has expired. Ask for a new one.',
  },
};
