import { useState } from 'react';

export interface PosterPhotos {
  /** The listing photos to show, cover first. */
  urls: string[];
  portraitUrl: string | null;
  onSettled: (url: string, isLoaded: boolean) => void;
}

interface PosterPhotoState extends PosterPhotos {
  /** False while a photo is loading, when a capture would contain a blank. */
  isReady: boolean;
  hasFailures: boolean;
  retryFailures: () => void;
}

/** Tracks the loading of the first `photoCount` photos. One that fails is replaced by the next of `candidateUrls`. */
export function usePosterPhotos(
  candidateUrls: string[],
  photoCount: number,
  agentPhotoUrl: string | null,
): PosterPhotoState {
  const [loadedUrls, setLoadedUrls] = useState<string[]>([]);
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const urls = [...new Set(candidateUrls)].filter((url) => !failedUrls.includes(url)).slice(0, photoCount);
  const portraitUrl = agentPhotoUrl && !failedUrls.includes(agentPhotoUrl) ? agentPhotoUrl : null;

  function recordResult(url: string, isLoaded: boolean): void {
    const setUrls = isLoaded ? setLoadedUrls : setFailedUrls;
    setUrls((knownUrls) => (knownUrls.includes(url) ? knownUrls : [...knownUrls, url]));
  }

  return {
    urls,
    portraitUrl,
    onSettled: recordResult,
    isReady: [...urls, portraitUrl].every((url) => url === null || loadedUrls.includes(url)),
    hasFailures: failedUrls.length > 0,
    retryFailures: () => setFailedUrls([]),
  };
}
