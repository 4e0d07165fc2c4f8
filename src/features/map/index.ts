export type { MapPin } from './application/pins';
export { PinDot } from './components/Pin';
export { SiteMap } from './components/SiteMap';
