export const projects = {
  title: 'Projects',
  emptyTitle: 'Create your first project',
  emptyHint:
    'A project holds one site’s bill of quantities, stock, workers and money.',
  noneYetTitle: 'No projects yet',
  noneYetHint: 'They appear here once an admin creates one.',
  create: 'Create project',
  newProject: 'New project',
  edit: 'Edit project',
  editNamed: 'Edit {{name}}',
  name: 'Project name',
  latitude: 'Latitude',
  longitude: 'Longitude',
  useMyLocation: 'Use my location',
  noLocation:
    'Location unavailable. Allow it in your settings, or type the coordinates.',
  startDate: 'Start date',
  plannedEnd: 'Planned end',
  budget: 'Budget',
  remove: 'Delete project',
  removeText:
    '{{name}} can be deleted only if it has no records. Otherwise close it, under Finance, Close-out.',
  timeZone: 'Time zone',
  timeZoneHint: 'The site’s day starts and ends by this clock.',
  current: 'Current',
  statuses: {
    closed: 'Closed',
  },
  problems: {
    unknownTimeZone: 'Choose a time zone, such as Asia/Kolkata.',
    projectClosed: 'This project is closed, so it takes no new site records.',
  },
};
