import type {
  PaymentGateway,
  PaymentOrder,
  PaymentResult,
} from '../../mobile/src/services/payment-gateway';
import type { Hub } from '../support/hub';

export interface LocalPaymentGateway extends PaymentGateway {
  /** The result of every following `present` call. Assign to it to force another. */
  result: PaymentResult;
  readonly presentedOrders: PaymentOrder[];
}

/** A gateway without a sheet. `unknown` leaves the order open at the stand-in provider. */
export function createLocalPaymentGateway(
  hub: Hub,
  result: PaymentResult = 'paid',
): LocalPaymentGateway {
  const gateway: LocalPaymentGateway = {
    result,
    presentedOrders: [],
    async present(order) {
      gateway.presentedOrders.push(order);
      if (gateway.result !== 'unknown') await hub.settleOrder(order.orderId, gateway.result);
      return gateway.result;
    },
  };
  return gateway;
}
