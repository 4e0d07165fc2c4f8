import '../../web/styles.css';
import { createWebPorts } from '../../web/adapters';
import { mountApp } from '../../web/mountApp';
import { createPollingGateway } from './pollingGateway';

mountApp({ ...createWebPorts(), createPushGateway: createPollingGateway });
