export const profiles = {
  title: 'Profiles',
  one: 'Profile',
  mine: 'My scores',
  open: 'Profile and scores',
  search: 'Search profiles',
  emptyTitle: 'No scores yet',
  emptyHint:
    'Add workers and mark attendance, or log a contractor’s progress. Scores follow from those records.',
  listHint:
    'Scores are out of 100, with attendance since {{date}}. Any score under 50 needs attention.',
  needsAttention: 'Needs attention',
  overall: 'Overall',
  outOf: '{{score}} / 100',
  overallHint: 'The average of the scores below, on {{project}}.',
  noScores: 'Nothing to score yet on {{project}}.',
  who: 'Role',
  groups: {
    contractor: 'Contractors',
    worker: 'Workers',
    vendor: 'Vendors',
    staff: 'Staff',
  },
  scores: {
    punctuality: 'Punctuality',
    reliability: 'Reliability',
    quality: 'Quality',
    activity: 'Activity',
  },
  working: {
    worker:
      'Present before 09:30 on {{met}} of {{of}} days marked since {{date}}.',
    contractor:
      'The gang was present before 09:30 on {{met}} of {{of}} worker-days marked since {{date}}.',
    vendor:
      '{{met}} of {{of}} deliveries against indents came by the day they were needed.',
    reliability: '{{met}} of {{of}} field notes resolved by the due date.',
    accepted: '{{met}} of {{of}} deliveries accepted.',
    noOpenNotes: 'No quality note is open.',
    openNotes_one: '{{count}} open quality note takes off 10 points.',
    openNotes_other: '{{count}} open quality notes take off 10 points each.',
    activity: 'A record on {{met}} of the site’s last {{of}} working days.',
  },
  unscored: {
    worker: 'No attendance marked on the day itself since {{date}}.',
    contractor:
      'No attendance marked for their gang on the day itself since {{date}}.',
    vendor: 'No delivery against an indent yet.',
    reliability: 'No field note is past its due date or resolved yet.',
    activity: 'Not working on this site in its last 14 working days.',
  },
  recent: 'Recent activity',
  noRecent: 'No records since {{date, day}}.',
  workers_one: '{{count}} worker',
  workers_other: '{{count}} workers',
  records: {
    present: 'Present',
    half: 'Half day',
    absent: 'Absent',
    receive: 'Delivery accepted',
    reject: 'Delivery rejected',
    issue: 'Material issued',
    return: 'Material returned',
    wastage: 'Wastage',
    progress: 'Progress',
    pieceWork: 'Piece work',
    note: 'Field note',
  },
};
