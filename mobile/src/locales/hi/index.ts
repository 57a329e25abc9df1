import { account } from './account';
import { auth } from './auth';
import { bookings } from './bookings';
import { browse } from './browse';
import { catalogue } from './catalogue';
import { changes } from './changes';
import { common } from './common';
import { counter } from './counter';
import { errors } from './errors';
import { gear } from './gear';
import { map } from './map';
import { money } from './money';
import { payment } from './payment';
import { quote } from './quote';
import { settings } from './settings';
import { support } from './support';
import { timeline } from './timeline';
import { vehicle } from './vehicle';
import { walkIn } from './walk-in';

export const hi = {
  account,
  auth,
  bookings,
  browse,
  catalogue,
  changes,
  common,
  counter,
  errors,
  gear,
  map,
  money,
  payment,
  quote,
  settings,
  support,
  timeline,
  vehicle,
  walkIn,
};
