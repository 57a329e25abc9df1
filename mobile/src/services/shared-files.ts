import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_FORMATS, type DownloadedFile } from './shared-file-types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

/** Opens the share sheet. The file is kept, because the receiving app may read it later. */
export async function shareFile({ name, format, content }: DownloadedFile): Promise<void> {
  const file = new File(getSharedDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { ...FILE_FORMATS[format], dialogTitle: name });
}

export function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
