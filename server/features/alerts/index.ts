export { raiseAlert, withdrawAlert, type NewAlert } from './raiseAlert';
