export const money = {
  title: 'Money',
  outdated: 'Couldn’t refresh, so these figures may be out of date.',
  period: {
    label: 'Period',
    day: 'Day',
    month: 'Month',
    goTo: 'Go to a date',
    previous: { day: 'Previous day', month: 'Previous month' },
    next: { day: 'Next day', month: 'Next month' },
  },
  empty: {
    title: 'No money in or out',
    day: 'Nothing is recorded for this day. Choose another day, or see the whole month.',
    month: 'Nothing is recorded for this month. Use the arrows to choose another.',
  },
  flow: {
    advances: 'Advances',
    balances: 'Balances at pickup',
    extensions: 'Extensions at return',
    refunds: 'Refunds paid',
    depositsCollected: 'Deposits taken',
    depositsReturned: 'Deposits returned',
  },
  takings: {
    title: 'Takings',
    definition: 'Paid for rentals, less refunds. Includes GST, not deposits.',
    chart: 'Takings by day: %{values}',
    bestDay: 'Best day: %{date}, %{amount}',
  },
  drawer: {
    title: 'Cash into the drawer',
    definition:
      'Cash taken less cash handed back. Add it to the opening cash to get what the drawer should hold.',
  },
  methods: {
    title: 'By method',
    definition: 'Everything in less everything out, deposits included.',
    total: 'All methods',
    net: 'Net total',
    keptCaption: 'From money paid this way earlier',
    compare: {
      online:
        'Paid in the app. Check it against the payment provider’s statement, before its fees.',
      cash: 'Taken and handed back at the counter. Check it against the drawer.',
      upi: 'Paid by UPI at the counter. Check it against the hub’s bank account.',
      card: 'Paid by card at the counter. Check it against the card machine’s report.',
    },
  },
  kept: {
    title: 'Amounts kept',
    definition: 'Money already received that won’t be paid back. It was counted when it came in.',
    cancellations: 'Late cancellations',
    noShows: 'No-shows',
    deposits: 'From deposits',
  },
  held: {
    title: {
      now: 'Deposits held now',
      day: 'Deposits held at the day’s end',
      month: 'Deposits held at the month’s end',
    },
    definition: {
      one: 'For %{count} bike on the road. It belongs to the renter.',
      other: 'For %{count} bikes on the road. It belongs to the renters.',
    },
    none: 'No bikes on the road.',
  },
  owed: {
    title: 'Refunds still owed',
    definition: {
      one: '%{count} refund is unpaid right now, from any date. It counts on the day it is paid.',
      other:
        '%{count} refunds are unpaid right now, from any date. Each counts on the day it is paid.',
    },
    counter: 'To pay at the counter',
    online: 'Being sent online',
  },
  vehicles: {
    title: 'By bike',
    definition: 'Each bike’s share of the takings, and its time between pickup and return.',
    earnings: 'Earnings',
    daysOnRoad: 'Days on the road',
    row: '%{model}, %{plate}: earned %{amount}, %{duration} on the road',
    showAll: 'Show all %{total} bikes',
  },
  export: {
    title: 'Export for the accountant',
    description: 'A spreadsheet file with one row for each payment, refund, deposit and invoice.',
    financialYear: 'Year %{years}',
    from: 'First day',
    to: 'Last day',
    submit: 'Export CSV',
  },
  receipts: {
    title: 'Receipts',
    kind: { advance: 'Advance receipt', refund: 'Refund voucher', invoice: 'Final invoice' },
    hint: 'Tap one to save or share it as a PDF.',
    offline: 'You’re offline. Connect to save or share a PDF.',
  },
};
