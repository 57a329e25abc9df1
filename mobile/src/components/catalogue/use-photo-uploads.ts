import { MAX_PHOTO_BYTES, MAX_PHOTOS_PER_VEHICLE } from '@zoji/core';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useState } from 'react';

import { ApiError } from '@/api-client/api-error';
import { useApi } from '@/api-client/provider';
import { uploadPhoto } from '@/api-client/staff-vehicles';
import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import { choosePhotos, takePhoto } from '@/services/photo-picker';
import { readFileBytes } from '@/services/read-file-bytes';

export const PHOTO_LIMITS = {
  count: MAX_PHOTOS_PER_VEHICLE,
  megabytes: MAX_PHOTO_BYTES / 1024 ** 2,
};

interface PhotoFailure {
  message: string;
  /** Set when sending the same file again can succeed. */
  retryableAsset?: ImagePickerAsset;
  isCameraDenied?: boolean;
}

export interface PhotoUploads {
  pendingCount: number;
  /** The failures of the latest selection. */
  failures: PhotoFailure[];
  addFromLibrary: () => Promise<void>;
  addFromCamera: () => Promise<void>;
  retryUploads: () => Promise<void>;
}

/** Uploads one photo at a time, which keeps their order and holds only one in memory. */
export function usePhotoUploads(
  photoCount: number,
  onUploaded: (url: string) => void,
): PhotoUploads {
  const { t } = useTranslation();
  const api = useApi();
  const getErrorMessage = useErrorMessage();
  const [pendingCount, setPendingCount] = useState(0);
  const [failures, setFailures] = useState<PhotoFailure[]>([]);
  const freeSlotCount = MAX_PHOTOS_PER_VEHICLE - photoCount;
  const tooLarge = { message: t('catalogue.photos.tooLarge', PHOTO_LIMITS) };
  const tooMany = { message: t('catalogue.photos.full', PHOTO_LIMITS) };
  const unreadable = { message: t('catalogue.photos.unreadable') };

  async function uploadAsset(asset: ImagePickerAsset): Promise<PhotoFailure | null> {
    try {
      const image = await readFileBytes(asset.uri);
      if (image.byteLength > MAX_PHOTO_BYTES) return tooLarge;
      onUploaded(await uploadPhoto(api, image));
      return null;
    } catch (error) {
      if (!(error instanceof ApiError) || error.code === 'invalid_request') return unreadable;
      if (error.code === 'too_large') return tooLarge;
      return { message: getErrorMessage(error), retryableAsset: asset };
    }
  }

  async function uploadAssets(assets: readonly ImagePickerAsset[]): Promise<void> {
    const newFailures: PhotoFailure[] = [];
    setFailures([]);
    for (const [index, asset] of assets.entries()) {
      setPendingCount(assets.length - index);
      const uploadedCount = index - newFailures.length;
      const failure = uploadedCount < freeSlotCount ? await uploadAsset(asset) : tooMany;
      if (failure) newFailures.push(failure);
    }
    setPendingCount(0);
    setFailures(newFailures);
  }

  async function addFromLibrary(): Promise<void> {
    try {
      await uploadAssets(await choosePhotos(freeSlotCount));
    } catch {
      setFailures([unreadable]);
    }
  }

  async function addFromCamera(): Promise<void> {
    try {
      const assets = await takePhoto();
      if (assets) await uploadAssets(assets);
      else setFailures([{ message: t('catalogue.photos.cameraDenied'), isCameraDenied: true }]);
    } catch {
      setFailures([{ message: t('catalogue.photos.cameraFailed') }]);
    }
  }

  const retryUploads = (): Promise<void> =>
    uploadAssets(failures.flatMap((failure) => failure.retryableAsset ?? []));

  return { pendingCount, failures, addFromLibrary, addFromCamera, retryUploads };
}
