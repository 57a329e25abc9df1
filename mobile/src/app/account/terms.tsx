export { TermsScreen as default } from '@/components/account/terms-screen';
