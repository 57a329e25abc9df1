export const auth = {
  quoteSaved: 'Your quote is saved',
  phone: {
    title: 'What’s your number?',
    subtitle: 'We’ll text you a 6-digit code. No password needed.',
    label: 'Mobile number',
    hint: 'An Indian mobile number, 10 digits',
    submit: 'Send code',
    haveCode: 'I already have a code',
    travelTip:
      'Sign in before you travel. Prepaid SIMs from other states may not work in Kashmir, but your pass opens without signal.',
  },
  code: {
    title: 'Enter the code',
    sentTo: 'Sent to %{phone}',
    label: '6-digit code',
    changeNumber: 'Change number',
    resendIn: 'Send again in %{time}',
    resend: 'Send again',
  },
  profile: {
    title: 'Nice to meet you',
    subtitle: 'Enter these as they are on your driving licence. The hub compares them at pickup.',
    name: 'Full name',
    dateOfBirth: 'Date of birth',
    futureDate: 'This date is in the future',
    privacy: 'Nothing is uploaded or scanned. You show the originals at the hub.',
  },
};
