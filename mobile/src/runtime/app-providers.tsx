import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ApiProvider } from '@/api-client/provider';
import { ToastHost } from '@/components/common/toast';
import { LanguageProvider } from '@/context/language-context';
import { SessionProvider } from '@/context/session-context';
import { ThemeProvider } from '@/context/theme-context';
import { PaymentGatewayContext, type PaymentGateway } from '@/services/payment-gateway';

/** What an entry point supplies to the app. */
export interface AppOptions {
  paymentGateway?: PaymentGateway;
  /** Rendered above the navigator, for example to host the gateway's sheet. */
  Overlay?: ComponentType;
}

export function AppProviders({
  paymentGateway,
  Overlay,
  children,
}: PropsWithChildren<AppOptions>): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <ApiProvider>
          <SessionProvider>
            {/* Inside the providers that fetch, so that the catalogue loads while the fonts do. */}
            <LanguageProvider>
              <PaymentGatewayContext value={paymentGateway}>{children}</PaymentGatewayContext>
              {Overlay && <Overlay />}
              <ToastHost />
            </LanguageProvider>
          </SessionProvider>
        </ApiProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
