export interface SampleThread {
  /** The hub time of the question, on the day before seeding. */
  time: string;
  question: string;
  /** Without a reply the thread stays unread. */
  reply?: string;
}

export const SAMPLE_THREADS: SampleThread[] = [
  {
    time: '11:20',
    question: 'Can I leave a suitcase at the hub while I am riding?',
    reply: 'Yes, we will keep it behind the counter until you are back.',
  },
  {
    time: '16:05',
    question: 'Can I pay the deposit by UPI?',
    reply: 'Yes: UPI, card or cash. You get it back when you return the bike.',
  },
  {
    time: '21:10',
    question: 'My flight may land late. Is it fine to collect an hour after the booked time?',
  },
  { time: '21:48', question: 'Do you have a riding jacket in size XL?' },
];
