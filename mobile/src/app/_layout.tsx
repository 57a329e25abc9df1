export { ErrorBoundary } from '@/components/common/error-boundary';
export { RootNavigator as default } from '@/components/navigation/root-navigator';

/** Puts the tabs under a deep-linked screen, so that Android back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };
