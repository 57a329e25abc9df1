import { expect } from '@jest/globals';
import { renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { ApiProvider } from '@/api-client/provider';
import { SessionProvider } from '@/context/session-context';

import { device } from './device';

function DataProviders({ children }: PropsWithChildren) {
  return (
    <ApiProvider>
      <SessionProvider>{children}</SessionProvider>
    </ApiProvider>
  );
}

/** Starts the data layer without screens. A second call in one test is a restart. */
export async function renderDataHook<Result>(useResult: () => Result) {
  device.runningApp?.unmount();
  const { result, unmount } = renderHook(useResult, { wrapper: DataProviders });
  device.runningApp = { unmount };
  await waitFor(() => expect(result.current).not.toBeNull());
  return result;
}
