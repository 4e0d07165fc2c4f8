import './styles.css';
import { createWebPorts } from './adapters';
import { mountApp } from './mountApp';

mountApp(createWebPorts());
// Without this, a browser short of space may clear the outbox.
void navigator.storage.persist();
