import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

/** The server cannot decode HEIC. Any quality below 1 makes Android re-encode it as JPEG. */
const JPEG_QUALITY = 0.85;

/** Opens the system picker, which needs no permission. Resolves to no assets if it is dismissed. */
export async function choosePhotos(selectionLimit: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: true,
    selectionLimit,
    quality: JPEG_QUALITY,
    // In the default mode, iOS returns a HEIC photo as it is, whatever the quality.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets ?? [];
}

/** Resolves to null if the camera permission is denied. */
export async function takePhoto(): Promise<ImagePickerAsset[] | null> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return null;
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'], quality: JPEG_QUALITY });
  return assets ?? [];
}
