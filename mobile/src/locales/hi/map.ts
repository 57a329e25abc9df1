import type { map as english } from '../en/map';

export const map: typeof english = {
  title: 'पिकअप हब',
  frameTitle: 'पिकअप हब का नक्शा',
  open: 'नक्शा खोलें: %{name}, %{address}',
  zoomIn: 'ज़ूम इन करें',
  zoomOut: 'ज़ूम आउट करें',
  recentre: 'हब को बीच में लाएँ',
  orientationCredit: 'सांकेतिक नक्शा · स्थान © OpenStreetMap',
  streetCredit: '© OpenStreetMap योगदानकर्ता',
  loadFailed: 'नक्शा नहीं खुला। हो सकता है फ़ोन में जगह न बची हो।',
  unavailable: {
    title: 'इस पते का नक्शा नहीं है',
    message: 'यह पता अपने ड्राइवर को दिखाएँ, या सहायता टीम से रास्ता पूछें।',
  },
};
