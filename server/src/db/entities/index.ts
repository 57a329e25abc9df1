import { BlockEntity } from './block';
import { BookingEntity } from './booking';
import { BookingChangeEntity } from './booking-change';
import { BookingGearEntity } from './booking-gear';
import { CounterRecordEntity } from './counter-record';
import { GearItemEntity } from './gear-item';
import { PaymentEntity } from './payment';
import { PhotoEntity } from './photo';
import { RateLimitEntity } from './rate-limit';
import { ReceiptEntity } from './receipt';
import { ReceiptSeriesEntity } from './receipt-series';
import { SessionEntity } from './session';
import { SettingsEntity } from './settings';
import { SignInCodeEntity } from './sign-in-code';
import { SupportMessageEntity } from './support-message';
import { SupportThreadEntity } from './support-thread';
import { UserEntity } from './user';
import { VehicleEntity } from './vehicle';
import { VehicleSwapEntity } from './vehicle-swap';

export const entities = [
  BlockEntity,
  BookingEntity,
  BookingChangeEntity,
  BookingGearEntity,
  CounterRecordEntity,
  GearItemEntity,
  PaymentEntity,
  PhotoEntity,
  RateLimitEntity,
  ReceiptEntity,
  ReceiptSeriesEntity,
  SessionEntity,
  SettingsEntity,
  SignInCodeEntity,
  SupportMessageEntity,
  SupportThreadEntity,
  UserEntity,
  VehicleEntity,
  VehicleSwapEntity,
];
