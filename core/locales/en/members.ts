export const members = {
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
