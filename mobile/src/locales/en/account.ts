export const account = {
  born: 'Born %{date}',
  guest: {
    title: 'Guest',
    message: 'Look around freely. We ask for your number only when you book.',
    returning: 'Booked before, or work at the hub?',
  },
  hub: 'Your hub',
  preferences: 'Preferences',
  appearance: 'Appearance',
  theme: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languageName: 'English',
  about: 'About',
  profile: {
    title: 'Your details',
    phoneNote: 'You sign in with this number, so it can’t be changed.',
    underAge: 'With this date you would be under %{minAge} at the pickup of a current booking',
    saved: 'Your details are saved',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: {
      renter:
        'Your bookings stay booked, but your passes and messages are removed from this phone. Signing in again needs a text message, which a prepaid SIM from another state may not receive in Kashmir.',
      staff: 'Signing in again needs a code sent to your number.',
    },
    cancel: 'Stay signed in',
  },
  deletion: {
    title: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This can’t be undone. Save any receipts that you need first.',
    confirm: 'Delete for good',
    cancel: 'Keep my account',
    done: 'Your account is deleted',
    refused: 'Your account can’t be deleted yet',
    liveBooking: 'Finish or cancel each booking below first.',
    refundDue:
      'The hub still owes you a refund, and needs your details to pay it. Collect it first.',
  },
  terms: {
    title: 'Rental terms',
    documents: 'Who can rent',
    payment: 'Price and payment',
    deposit: 'Deposit',
    handover: 'Pickup and return',
    cancellation: 'Cancellation',
    changes: 'Changes',
  },
  privacy: {
    title: 'What data is kept',
    stored: {
      title: 'What the hub keeps',
      text: 'Your name, mobile number and date of birth; your bookings, payments and receipts; the notes from each pickup and return; and your chat messages.',
    },
    notCollected: {
      title: 'What is never collected',
      text: 'Your location, your contacts, your card or UPI details, and copies of your documents. Staff note only your licence category and the type of ID that they saw. Zoji has no advertising or tracking.',
    },
    access: {
      title: 'Who sees it',
      text: 'Hub staff see your details, bookings and messages. The SMS service gets your number to send your sign-in code, and the payment service handles your advance and its refund.',
    },
    device: {
      title: 'On this phone',
      text: 'Your details, bookings and messages are saved here so that they open without signal. Signing out removes them.',
    },
    erased: {
      title: 'What deletion erases',
      text: 'Your name, mobile number and date of birth are removed from your account and every booking. Your messages are erased, and you are signed out everywhere. If you sign up again, you start afresh.',
    },
    retained: {
      title: 'What stays after deletion',
      text: 'The hub’s accounts keep each booking’s dates, amounts, payments and staff notes. Receipts already issued can’t be altered, so they keep your name; so do records that you made as hub staff. If you have just asked for a sign-in code, the limit on codes remembers your number for a few hours.',
    },
  },
  credits: {
    title: 'Credits',
    fonts: {
      title: 'Typefaces',
      text: 'Outfit and Poppins, with Noto Sans on receipts, under the SIL Open Font License 1.1.',
    },
    icons: {
      title: 'Icons',
      text: 'Material Design Icons by Pictogrammers, under the Apache License 2.0. The Zoji mark and the illustrations were drawn for this app.',
    },
    map: {
      title: 'Map',
      text: 'Shown with Leaflet, under the BSD 2-Clause License. Landmark positions © OpenStreetMap contributors, under the Open Database License: openstreetmap.org/copyright.',
    },
    translation: {
      title: 'Hindi',
      text: 'The Hindi text was translated from English by an AI model. If something reads wrongly, please tell the hub.',
    },
    software: {
      title: 'Software',
      text: 'Built with React Native and Expo, under the MIT License, and other open-source libraries.',
    },
  },
};
