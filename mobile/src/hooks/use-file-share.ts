import { useMutation } from '@tanstack/react-query';

import type { ApiClient } from '@/api-client/client';
import { useApi } from '@/api-client/provider';
import { showToast } from '@/components/common/toast';
import type { DownloadedFile } from '@/services/shared-file-types';
import { shareFile } from '@/services/shared-files';

import { useErrorMessage } from './use-error-message';

interface FileShareOptions {
  onShared?: () => void;
  /** Defaults to a toast. */
  onError?: (message: string) => void;
}

interface FileShare<Input> {
  share: (input: Input) => void;
  isDownloading: boolean;
}

/** Downloads a file with the session's token, then opens the share sheet. */
export function useFileShare<Input>(
  download: (api: ApiClient, input: Input) => Promise<DownloadedFile>,
  { onShared, onError = (message) => showToast(message, 'bad') }: FileShareOptions = {},
): FileShare<Input> {
  const api = useApi();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useMutation({ mutationFn: (input: Input) => download(api, input) });
  const reportError = (error: unknown): void => onError(getErrorMessage(error));

  // Callbacks given to `mutate` are skipped after unmount, so a download that outlasts its screen
  // or its session writes no file.
  const share = (input: Input): void =>
    mutate(input, {
      // Not awaited: on iOS the promise never settles if the user picks an app and then cancels.
      onSuccess: (file) => void shareFile(file).then(onShared, reportError),
      onError: reportError,
    });

  return { share, isDownloading: isPending };
}
