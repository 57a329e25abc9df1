import { CreateSchema1799381008556 } from './1799381008556-create-schema';
import { AddCounterIndexes1799381314382 } from './1799381314382-add-counter-indexes';
import { AddReceiptsAndReports1799381491561 } from './1799381491561-add-receipts-and-reports';
import { AddBookingChanges1799381567215 } from './1799381567215-add-booking-changes';
import { AddSupport1799382280559 } from './1799382280559-add-support';

export const migrations = [
  CreateSchema1799381008556,
  AddCounterIndexes1799381314382,
  AddReceiptsAndReports1799381491561,
  AddBookingChanges1799381567215,
  AddSupport1799382280559,
];
