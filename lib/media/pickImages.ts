import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

/** Opens the system's photo picker, which needs no permission. Returns nothing when the agent cancels. */
export async function pickImages(maxCount: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return assets ?? [];
}
