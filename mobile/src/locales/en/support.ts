export const support = {
  contactTitle: 'Talk to a person at the hub',
  hours: 'Every day, %{hours}',
  openUntil: 'Open now, until %{time}',
  opensAt: 'Support opens at %{time}',
  noPhone: 'The hub has not added a phone number yet.',
  call: 'Call',
  callHub: 'Call the hub',
  openChat: 'Chat',
  yourChat: 'Your messages',
  you: 'You',
  unread: { one: '%{count} new', other: '%{count} new' },
  answers: {
    title: 'Quick answers',
    documents: 'Which documents do I need?',
    deposit: 'How does the deposit work?',
    cancellation: 'What if I cancel?',
    signal: 'Why sign in before I fly?',
  },
  policies: {
    documents:
      'Bring your original driving licence and one government photo ID: a national ID card, passport or voter ID. Geared bikes need a geared licence (MCWG); scooters also accept a gearless one (MCWOG). You must be %{minAge} or over on the pickup date.',
    payment:
      'Your quote shows every charge, including %{gstRatePercent}% GST. The bike and gear are held for %{holdMinutes} minutes while you pay, and a %{advancePercent}% advance confirms the booking. You pay the balance and the deposit at pickup, and nothing else.',
    deposit:
      'Each bike shows its deposit before you book. You pay it at pickup, by cash, UPI or card, and get it back at return. The hub can keep part of it only for damage or missing gear, and must write the reason on your booking.',
    handover:
      'Collect and return the bike and gear at the hub, %{hubHours}. A rental is counted in 24-hour days, rounded up, and lasts at most %{maxDays} days. An early return does not reduce the price. If you miss your pickup day, the hub may release the booking without a refund.',
    cancellation:
      'Cancel %{freeCancelHours} hours or more before pickup and you get the whole advance back. From %{halfRefundHours} to %{freeCancelHours} hours before, you get half; after that, nothing. You see the exact refund before you confirm. If the hub cancels, the refund is always full.',
    changes:
      'While cancellation is free, you can change the dates or the bike from your booking. Gear can be changed until pickup, and a ride can be extended if the bike is free. You see the new price before you confirm.',
    signal:
      'Prepaid SIMs from other states may stop working in Kashmir, so your sign-in code may not arrive there. Sign in and open your booking before you leave. Your pass and the hub map then open without signal.',
  },
  chat: {
    title: 'Chat with the hub',
    emptyTitle: 'Ask us anything',
    emptyMessage: 'Roads, permits, gear or your booking. A person at the hub replies here.',
    guestTitle: 'No account? Just call',
    guestMessage: 'Chat keeps your messages with your phone number, so it opens once you sign in.',
    message: 'Message',
    placeholder: 'Write a message',
    closed: 'Chat is closed for now',
    send: 'Send',
    sending: 'Sending…',
    sent: 'Sent',
    seen: 'Seen',
    failed: 'Not sent',
    required: 'Write a message first',
    tooLong: {
      one: 'This is %{count} character too long. Shorten it, or send it in parts.',
      other: 'This is %{count} characters too long. Shorten it, or send it in parts.',
    },
    loadOlder: 'Show earlier messages',
    booking: { open: 'Open booking: %{booking}', detach: 'Remove attached booking: %{booking}' },
  },
  inbox: {
    unread: { one: '%{count} unread', other: '%{count} unread' },
    emptyTitle: 'No messages yet',
    emptyMessage:
      'Renters’ messages arrive here, unread first. To write first, open their booking.',
    noBooking: 'No booking',
    messageRenter: 'Message %{name}',
    newThreadTitle: 'Start the conversation',
    newThreadMessage:
      'The renter sees your message when they next open Zoji. If it is urgent, call.',
    notSignedIn: 'This renter has not signed in to Zoji yet, so call to reach them.',
    deletedTitle: 'This conversation is gone',
    deletedMessage: 'Messages are erased when a renter deletes their account.',
  },
};
