export { QuoteScreen as default } from '@/components/quote/quote-screen';
