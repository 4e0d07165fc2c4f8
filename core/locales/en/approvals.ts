export const approvals = {
  verify: 'Verify',
  verifyText:
    'You confirm that these figures are right. An admin other than you then approves them.',
  waitingTo: {
    verify: 'Waiting for a site engineer to verify it.',
    approve: 'Waiting for an admin to approve it.',
  },
  rejectHint: 'Say what is wrong. Everyone who opens this will see it.',
  timeline: 'Timeline',
  status: 'Status',
  states: {
    draft: 'Draft',
    verified: 'Verified',
    approved: 'Approved',
    posted: 'Posted',
    rejected: 'Rejected',
    offset: 'Offset',
    created: 'Created',
    edited: 'Edited',
    certified: 'Certified',
    closed: 'Closed',
    reopened: 'Reopened',
  },
  problems: {
    verifierCannotApprove:
      'You verified this, so you can’t also approve it. Ask another admin to approve, or reject it and have someone else verify.',
    inviteAVerifier:
      'You verified this, so you can’t also approve it. Invite an engineer or another admin from Settings, then reject this and have them verify it.',
  },
};
