import { FILE_FORMATS, type DownloadedFile } from './shared-file-types';

const objectUrls: string[] = [];

/** Hands the file to the browser's download manager, which may read the URL after a prompt. */
export function shareFile({ name, format, content }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: FILE_FORMATS[format].mimeType }));
  link.download = name;
  link.click();
  objectUrls.push(link.href);
  return Promise.resolve();
}

export function deleteSharedFiles(): void {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
