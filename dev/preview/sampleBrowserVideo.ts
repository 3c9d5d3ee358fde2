import type { VideoSample } from '@/lib/services/types';

function waitForEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.onerror = () => reject(new Error(video.error?.message));
  });
}

export async function sampleBrowserVideo(uri: string, positions: number[]): Promise<VideoSample> {
  const video = Object.assign(document.createElement('video'), { src: uri, muted: true, preload: 'auto' });
  await waitForEvent(video, 'loadeddata');
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  const frameUris = [];
  for (const position of positions) {
    video.currentTime = position * video.duration;
    await waitForEvent(video, 'seeked');
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    frameUris.push(URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })));
  }
  return { durationSec: video.duration, frameUris };
}
