import './styles.css';
import { createWebPorts } from './adapters';
import { mountApp } from './mountApp';

mountApp(createWebPorts());
