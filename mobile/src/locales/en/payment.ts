export const payment = {
  pay: 'Pay %{amount}',
  payAgain: 'Pay again',
  heldForYou: 'Held for you',
  confirming: 'Confirming payment…',
  callToPay: 'Call the hub to pay the advance.',
  failed: {
    title: 'Payment didn’t go through',
    stillHeld: 'Your bike is still held. Try again, or pay another way.',
    holdEnded: 'The hold has ended. Book again to start a new one.',
  },
  delayed: {
    title: 'This is taking longer than usual',
    message:
      'If no money left your account, pay again. A second payment is always refunded in full.',
  },
  listTitle: 'Payments',
  state: {
    paid: 'Advance paid',
    failed: 'Payment failed',
    refunded: 'Refund sent',
    refundPending: 'Refund on its way',
    refundAtHub: 'Refund to collect at the hub',
  },
  refundReason: {
    renter_cancelled: 'The booking was cancelled',
    hub_cancelled: 'The hub cancelled the booking',
    late_payment: 'The payment arrived after the hold ended',
    duplicate_payment: 'The advance was paid twice',
    wrong_amount: 'The amount didn’t match the advance',
    price_reduced: 'A change lowered the price',
  },
};
