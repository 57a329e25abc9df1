import { useTranslation } from '@/context/language-context';

// Kept out of the app's locales, which ship in the release build.
const en = {
  smsSender: 'Test SMS · now',
  smsText: 'is your Zoji code',
  title: 'Test payment',
  testMode: 'Test mode · no money moves',
  advance: 'Booking advance',
  method: 'Payment method',
  accounts: {
    upi: 'rider@testbank',
    card: 'Test card •••• 1111',
    netbanking: 'Test Bank',
    wallet: 'Test wallet',
  },
  result: 'Result to simulate',
  results: { paid: 'Paid', failed: 'Failed', unknown: 'Unknown' },
  resultHints: {
    paid: 'The bank approves at once.',
    failed: 'The bank declines. The hold stays.',
    unknown: 'No answer now. It settles in a few seconds.',
  },
};

const hi: typeof en = {
  smsSender: 'टेस्ट SMS · अभी',
  smsText: 'आपका Zoji कोड है',
  title: 'टेस्ट भुगतान',
  testMode: 'टेस्ट मोड · कोई पैसा नहीं कटता',
  advance: 'बुकिंग एडवांस',
  method: 'भुगतान का तरीका',
  accounts: {
    upi: 'rider@testbank',
    card: 'टेस्ट कार्ड •••• 1111',
    netbanking: 'टेस्ट बैंक',
    wallet: 'टेस्ट वॉलेट',
  },
  result: 'टेस्ट का नतीजा',
  results: { paid: 'सफल', failed: 'विफल', unknown: 'अज्ञात' },
  resultHints: {
    paid: 'बैंक तुरंत मंज़ूरी देता है।',
    failed: 'बैंक मना करता है। होल्ड बना रहता है।',
    unknown: 'अभी जवाब नहीं। कुछ सेकंड में भुगतान हो जाता है।',
  },
};

export function useMessages(): typeof en {
  return { en, hi }[useTranslation().language];
}
