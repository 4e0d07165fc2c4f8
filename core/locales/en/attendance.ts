export const attendance = {
  title: 'Attendance',
  statuses: {
    present: 'Present',
    half: 'Half',
    absent: 'Absent',
  },
  flags: {
    farFromSite: 'Far from the site',
    backFilled: 'Marked on a later day',
    sentLate: 'Sent late',
    editedLate: 'Edit arrived after 48 hours',
    clockAhead: 'Device clock was ahead',
  },
  problems: {
    alreadyMarked:
      'This worker was already marked for that day. The first mark stands.',
    markChanged: 'Someone else changed this mark first. Their mark stands.',
    markLocked:
      'A mark can be changed only within 48 hours of when it was first made.',
    overtimeWhenAbsent: 'There is no overtime on an absent day.',
    tooMuchOvertime: 'Enter 24 hours or fewer.',
    notOnRoll:
      'This worker was not on the roll on {{date, day}}. Check the dates they joined and left.',
    workedOffRoll: 'This worker is marked as having worked on {{date, day}}.',
  },
};
