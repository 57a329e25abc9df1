import type { payment as english } from '../en/payment';

export const payment: typeof english = {
  pay: '%{amount} चुकाएँ',
  payAgain: 'फिर से भुगतान करें',
  heldForYou: 'आपके लिए होल्ड पर',
  confirming: 'भुगतान की पुष्टि हो रही है…',
  callToPay: 'एडवांस देने के लिए हब को कॉल करें।',
  failed: {
    title: 'भुगतान नहीं हो पाया',
    stillHeld: 'बाइक अभी होल्ड पर है। फिर कोशिश करें या दूसरा तरीका चुनें।',
    holdEnded: 'होल्ड खत्म हो गया है। नए होल्ड के लिए फिर से बुक करें।',
  },
  delayed: {
    title: 'इसमें देर हो रही है',
    message: 'अगर खाते से पैसे नहीं कटे हैं, तो फिर से भुगतान करें। दूसरा भुगतान हमेशा पूरा लौटाया जाता है।',
  },
  listTitle: 'भुगतान',
  state: {
    paid: 'एडवांस चुकाया',
    failed: 'भुगतान विफल',
    refunded: 'रिफ़ंड भेज दिया',
    refundPending: 'रिफ़ंड भेजा जा रहा है',
    refundAtHub: 'रिफ़ंड हब से लेना है',
  },
  refundReason: {
    renter_cancelled: 'बुकिंग रद्द की गई',
    hub_cancelled: 'हब ने बुकिंग रद्द की',
    late_payment: 'भुगतान होल्ड खत्म होने के बाद पहुँचा',
    duplicate_payment: 'एडवांस दो बार चुकाया गया',
    wrong_amount: 'रकम एडवांस से मेल नहीं खाई',
    price_reduced: 'बदलाव से कीमत कम हुई',
  },
};
