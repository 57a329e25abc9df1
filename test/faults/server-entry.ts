// The production server, on the driver's clock.
import { startProductionServer } from '@zoji/server/start-production-server';

import { readClock } from './shared-clock';

await startProductionServer(() => readClock(process.env.CLOCK_FILE!));
