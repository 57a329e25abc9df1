import type { browse as english } from '../en/browse';

export const browse: typeof english = {
  title: 'चलो कश्मीर',
  hubLine: '%{name} · %{hours}',
  tagline: 'बाइक, स्कूटर और सामान',
  dates: {
    prompt: 'राइड कब करनी है?',
    hint: 'खाली बाइक देखने के लिए तारीखें चुनें',
    times: '%{duration} · %{pickup} से %{return}',
    sheetTitle: 'आपकी तारीखें',
    apply: 'बाइक दिखाएँ',
    clear: 'तारीखें हटाएँ',
  },
  typeFilter: 'बाइक का प्रकार',
  allTypes: 'सभी',
  free: 'आपकी तारीखों में खाली',
  checking: 'तारीखें जाँची जा रही हैं',
  tripTotal: '· %{duration} के लिए, GST सहित',
  unchecked: 'आपकी तारीखों की जाँच नहीं हो सकी, इसलिए सभी बाइक दिख रही हैं, खाली हों या नहीं।',
  notice: 'हब की सूचना · %{dates}',
  savedQuote: { resume: 'कोटेशन जारी रखें', discard: 'कोटेशन हटाएँ' },
  emptyFleet: {
    title: 'अभी कोई बाइक नहीं',
    message: 'हब अपनी बाइकें जोड़ रहा है। कुछ समय बाद देखें।',
    action: 'फिर देखें',
  },
  emptyType: {
    title: 'इस प्रकार की कोई बाइक नहीं',
    freeTitle: 'इस प्रकार की कोई बाइक खाली नहीं',
    message: 'चुनने के लिए दूसरी बाइकें हैं।',
    action: 'सभी प्रकार दिखाएँ',
  },
  nothingFree: {
    title: '%{dates}: सभी बाइक बुक हैं',
    message: 'दूसरी तारीखें चुनें, या हर बाइक का कैलेंडर देखें।',
    changeDates: 'तारीखें बदलें',
    showAll: 'सभी बाइक देखें',
  },
};
