import { CreateSchema1799381008556 } from './1799381008556-create-schema';

export const migrations = [CreateSchema1799381008556];
