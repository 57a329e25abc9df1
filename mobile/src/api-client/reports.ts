import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS } from '@zoji/core';
import { getExportFileName, type MoneyReport, type ReportRange } from '@zoji/core/contract';

import type { DownloadedFile } from '@/services/shared-file-types';

import type { ApiClient } from './client';
import { useApi } from './provider';
import { STAFF_SCOPE } from './query-scopes';

/** A year of entries is several megabytes, which the default timeout would not allow for. */
const EXPORT_TIMEOUT_MS = 3 * MINUTE_MS;

export function useMoneyReport(range: ReportRange): UseQueryResult<MoneyReport> {
  const api = useApi();
  return useQuery({
    queryKey: [STAFF_SCOPE, 'money', range],
    queryFn: ({ signal }) => api.request('GET /staff/money', { query: range, signal }),
    // Other staff and online payments change the figures without this device's knowledge.
    staleTime: 0,
  });
}

export async function downloadLedger(api: ApiClient, range: ReportRange): Promise<DownloadedFile> {
  const content = await api.request('GET /staff/money/export', {
    query: range,
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
  });
  return { name: getExportFileName(range), format: 'csv', content };
}
