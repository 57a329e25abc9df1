import { startApp } from '@/runtime/start-app';

import { StandInOverlay } from './mobile/stand-in-overlay';
import { testPaymentGateway } from './mobile/test-payment-gateway';

startApp({ paymentGateway: testPaymentGateway, Overlay: StandInOverlay });
