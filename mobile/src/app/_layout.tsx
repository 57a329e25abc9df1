export { ErrorBoundary } from '@/components/common/error-boundary';
export { RootNavigator as default } from '@/components/navigation/root-navigator';
