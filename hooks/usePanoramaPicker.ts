import type { ImagePickerAsset } from 'expo-image-picker';
import { useState } from 'react';

import { AppError } from '@/domain/errors';
import { findPanoramaError, MAX_PANORAMA_WIDTH, MIN_PANORAMA_WIDTH } from '@/domain/studio/panorama';
import type { TourRoom } from '@/domain/studio/vrTour';
import { pickImages } from '@/lib/media/pickImages';

import { useAddImage } from './useUploads';

const THUMBNAIL_WIDTH = 960;

type Panorama = Omit<TourRoom, 'id' | 'name'>;

interface RefusedFile {
  index: number;
  fileName: string | null | undefined;
  error: unknown;
}

interface PanoramaPicker {
  /** Opens the gallery, starts the uploads of the panoramas among the picked files, and returns them. */
  pickPanoramas: (maxCount: number) => Promise<Panorama[]>;
  /** The files of the last pick that were not accepted. */
  refusedFiles: RefusedFile[];
  clearRefusedFiles: () => void;
}

export function usePanoramaPicker(): PanoramaPicker {
  const addImage = useAddImage();
  const [refusedFiles, setRefusedFiles] = useState<RefusedFile[]>([]);

  async function addPanorama({ uri, width, height }: ImagePickerAsset): Promise<Panorama> {
    const errorCode = findPanoramaError({ width, height });
    if (errorCode) {
      throw new AppError(errorCode, `size (${width}×${height}) is not a panorama's`, { minWidth: MIN_PANORAMA_WIDTH });
    }
    const image = await addImage(uri, MAX_PANORAMA_WIDTH);
    const thumbnail = await addImage(image.uri, THUMBNAIL_WIDTH);
    return { panoramaUrl: image.uri, thumbnailUrl: thumbnail.uri, aspectRatio: width / height };
  }

  async function pickPanoramas(maxCount: number): Promise<Panorama[]> {
    const assets = (await pickImages(maxCount)).slice(0, maxCount);
    const panoramas: Panorama[] = [];
    const failures: RefusedFile[] = [];
    // One at a time, because a decoded original can take 250 MB.
    for (const [index, asset] of assets.entries()) {
      await addPanorama(asset).then(
        (panorama) => panoramas.push(panorama),
        (error: unknown) => failures.push({ index, fileName: asset.fileName, error }),
      );
    }
    setRefusedFiles(failures);
    return panoramas;
  }

  return { pickPanoramas, refusedFiles, clearRefusedFiles: () => setRefusedFiles([]) };
}
