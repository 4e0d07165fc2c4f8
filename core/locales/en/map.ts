export const map = {
  title: 'Map',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  recentre: 'Back to the site',
  site: 'Site',
  square: 'Each square is {{distance}}. North is up.',
  metres: '{{value}} m',
  kilometres: '{{value}} km',
  group: '{{number}} pins here',
};
