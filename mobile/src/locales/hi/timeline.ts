import type { timeline as english } from '../en/timeline';

export const timeline: typeof english = {
  title: 'फ़्लीट टाइमलाइन',
  earlier: 'पिछले दिन',
  later: 'अगले दिन',
  goToDate: 'किसी तारीख पर जाएँ',
  search: 'वाहन खोजें',
  closeSearch: 'खोज बंद करें',
  vehicleCount: { one: '%{count} वाहन', other: '%{count} वाहन' },
  legend: 'संकेत',
  outdated: 'रिफ़्रेश नहीं हो सका। यह जानकारी पुरानी हो सकती है।',
  kind: {
    confirmed: 'बुक',
    picked_up: 'राइड पर',
    overdue: 'वापसी में देरी',
    held: 'होल्ड पर',
    returned: 'लौट आई',
    block: 'ब्लॉक',
  },
  buffer: 'सर्विस का समय',
  gap: {
    label: '%{vehicle}, %{date}: बुक या ब्लॉक करें',
    book: 'इस दिन से बुक करें',
    block: 'इस दिन से ब्लॉक करें',
    partial: 'इस दिन का कुछ हिस्सा दो राइड के बीच सर्विस के लिए रखा गया है।',
    booked: 'यह दिन दो राइड के बीच सर्विस के लिए रखा गया है।',
  },
};
