import { createHub } from '../../support/hub';
import { WORKER_SERVER } from './worker-server';

export const hub = createHub(WORKER_SERVER);
