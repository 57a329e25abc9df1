import { getReceiptFileName, type Receipt } from '@zoji/core/contract';

import type { DownloadedFile } from '@/services/shared-file-types';

import type { ApiClient } from './client';

export async function downloadReceipt(api: ApiClient, receipt: Receipt): Promise<DownloadedFile> {
  const content = await api.request('GET /receipts/:id', {
    params: { id: receipt.id },
    responseType: 'arraybuffer',
  });
  return { name: getReceiptFileName(receipt), format: 'pdf', content };
}
