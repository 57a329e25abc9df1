export const FILE_FORMATS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
} as const;

export interface DownloadedFile {
  name: string;
  format: keyof typeof FILE_FORMATS;
  content: ArrayBuffer;
}
