export { CreditsScreen as default } from '@/components/account/credits-screen';
