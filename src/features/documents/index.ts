export { DocumentButton } from './components/DocumentButton';
