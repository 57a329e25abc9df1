import type { walkIn as english } from '../en/walk-in';

export const walkIn: typeof english = {
  steps: {
    dates: 'वॉक-इन बुकिंग',
    vehicle: 'बाइक चुनें',
    gear: 'सामान जोड़ें',
    renter: 'ग्राहक और एडवांस',
  },
  subtitle: 'काउंटर पर या फ़ोन पर आए ग्राहक के लिए',
  chooseDates: 'पहले पिकअप का दिन चुनें, फिर वापसी का।',
  startToday: 'आज %{time} से',
  changeDates: 'तारीखें बदलें',
  chooseVehicle: 'उपलब्ध बाइकों में से एक चुनें।',
  daysWithGst: { one: '%{count} दिन, GST सहित', other: '%{count} दिन, GST सहित' },
  noGear: { title: 'कैटलॉग में कोई सामान नहीं है', message: 'सिर्फ़ बाइक के साथ आगे बढ़ें।' },
  name: 'लाइसेंस पर लिखा नाम',
  phone: 'मोबाइल नंबर',
  phoneHint: 'विदेशी नंबर को + और देश के कोड से शुरू करें।',
  dateOfBirth: 'जन्म तिथि',
  advanceMethod: 'एडवांस कैसे मिला',
  advanceCaption: 'एडवांस · %{method}',
  confirm: 'कन्फ़र्म करें',
  booked: 'बुकिंग हो गई और एडवांस दर्ज हो गया',
};
