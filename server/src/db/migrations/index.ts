import { CreateSchema1799381008556 } from './1799381008556-create-schema';
import { AddCounterIndexes1799381314382 } from './1799381314382-add-counter-indexes';

export const migrations = [CreateSchema1799381008556, AddCounterIndexes1799381314382];
