export * from './accounts';
export * from './boq';
export * from './common';
export * from './dashboard';
export * from './parties';
export * from './projects';
export * from './sheets';
export * from './ui';
