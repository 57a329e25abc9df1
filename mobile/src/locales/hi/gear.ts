import type { gear as english } from '../en/gear';

export const gear: typeof english = {
  title: 'सामान जोड़ें',
  intro: 'चाहें तो जोड़ें। बाइक के साथ लें और लौटाएँ।',
  lineTotal: 'कुल %{amount}',
  unavailable: 'इन दिनों उपलब्ध नहीं',
  remaining: { one: 'सिर्फ़ %{count} उपलब्ध', other: 'सिर्फ़ %{count} उपलब्ध' },
  bikeOnly: 'सिर्फ़ बाइक, GST सहित',
  bikeAndItems: '%{items} और GST सहित',
  unchecked: 'आपकी तारीखों में उपलब्ध सामान की जाँच नहीं हो सकी। बुकिंग से पहले जाँच होगी।',
  shortage: 'आपका चुना कुछ सामान अब इन तारीखों में उपलब्ध नहीं है।',
  keepAvailable: 'जो उपलब्ध है वही रखें',
  empty: { title: 'जोड़ने के लिए सामान नहीं', message: 'हब पर अभी किराए का सामान नहीं है।' },
};
