import type { vehicle as english } from '../en/vehicle';

export const vehicle: typeof english = {
  calendar: {
    previousMonth: 'पिछला महीना',
    nextMonth: 'अगला महीना',
    loading: 'खाली दिन जाँचे जा रहे हैं…',
    selected: 'चुना गया',
    status: {
      free: 'खाली',
      partial: 'कुछ घंटे',
      booked: 'बुक',
      blocked: 'सर्विस में',
      unavailable: 'उपलब्ध नहीं',
    },
  },
  picker: {
    chooseDay: 'दिन चुनें',
    timeTitle: { pickup: 'पिकअप का समय', return: 'वापसी का समय' },
    hubTime: '%{date}, भारतीय समय',
    noTimes: 'इस दिन का कोई समय आपकी तारीखों से मेल नहीं खाता। कैलेंडर में दूसरे दिन चुनें।',
    incomplete: 'पहले पिकअप का दिन चुनें, फिर वापसी का',
    restart: {
      unavailable: 'इन दिनों के बीच बाइक खाली नहीं है, इसलिए अब यह दिन आपका पिकअप है।',
      too_long: 'बुकिंग अधिकतम %{maxDays} दिन की हो सकती है, इसलिए अब यह दिन आपका पिकअप है।',
    },
  },
  gallery: {
    label: '%{model} की तस्वीरें',
    next: 'अगली तस्वीर, अभी %{total} में से %{current}',
  },
  specs: {
    engineCc: { label: 'इंजन', value: '%{value} cc' },
    seatHeightMm: { label: 'सीट ऊँचाई', value: '%{value} mm' },
    tankLitres: { label: 'टंकी', value: '%{value} L' },
    weightKg: { label: 'वज़न', value: '%{value} kg' },
  },
  about: 'इस बाइक के बारे में',
  promises: {
    exact: { title: 'यही बाइक मिलेगी', message: 'आपकी बुकिंग इसी नंबर की है: %{plate}' },
    serviced: { title: 'हर राइड के बाद सर्विस', message: 'इसके लिए पूरा एक दिन रखा जाता है।' },
    papers: { title: 'कागज़ात पूरे', message: 'वैध बीमा, रजिस्ट्रेशन और प्रदूषण प्रमाणपत्र।' },
    deposit: {
      title: '%{amount} रिफ़ंडेबल डिपॉज़िट',
      message: 'पिकअप पर जमा करें, बाइक लौटाने पर वापस पाएँ।',
    },
  },
  chooseDates: 'तारीखें चुनें',
  addGear: 'सामान जोड़ें',
  totalCaption: '%{duration}, GST सहित',
  totalWithGearCaption: '%{duration}, सामान और GST सहित',
  dayRateCaption: 'प्रति दिन, GST अलग',
  unchecked: 'खाली दिनों की जाँच नहीं हो सकी। बुकिंग से पहले आपकी तारीखें जाँची जाएँगी।',
  taken: {
    sameBike: 'वही बाइक, वही समय',
    reason: 'यह बाइक इन तारीखों में खाली नहीं है',
    nearest: 'सबसे नज़दीकी खाली तारीखें',
    similar: '%{dates} में खाली मिलती-जुलती बाइकें',
  },
  savings: {
    accept: 'बदलें',
    earlierTitle: '%{time} तक लौटाएँ और एक दिन का किराया बचाएँ',
    earlierMessage: 'तब %{duration} लगेंगे। %{amount} की बचत।',
    longerTitle: '%{duration} रखें और %{amount} कम दें',
    longerMessage: 'हफ़्ते की दर लगेगी। वापसी %{time}।',
  },
  retired: {
    title: 'यह बाइक अब किराए पर नहीं है',
    message: 'दूसरी बाइक चुनें। आपकी तारीखें और सामान बने रहेंगे।',
    action: 'दूसरी बाइक देखें',
  },
};
