import { startProductionServer } from './start-production-server';

await startProductionServer(Date.now);
