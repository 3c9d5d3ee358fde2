import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { VideoSample } from './types';

const LOAD_TIMEOUT_MS = 15_000;
const FRAME_MAX_EDGE = 1280;

function loadDurationSec(player: VideoPlayer, uri: string): Promise<number> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<number>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`uri (${uri}) did not load in ${LOAD_TIMEOUT_MS} ms`)), LOAD_TIMEOUT_MS);
    player.addListener('sourceLoad', ({ videoSource, duration }) => videoSource && resolve(duration));
    player.addListener('statusChange', ({ error }) => error && reject(new Error(error.message)));
    player.replaceAsync(uri).catch(reject);
  }).finally(() => clearTimeout(timer));
}

async function saveFrame(frame: VideoThumbnail): Promise<string> {
  const context = ImageManipulator.manipulate(frame);
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG });
  for (const sharedObject of [image, context, frame]) sharedObject.release();
  return uri;
}

export async function sampleVideo(uri: string, positions: number[]): Promise<VideoSample> {
  const player = createVideoPlayer(null);
  try {
    const durationSec = await loadDurationSec(player, uri);
    const timesSec = positions.map((position) => position * durationSec);
    const frames = await player.generateThumbnailsAsync(timesSec, {
      maxWidth: FRAME_MAX_EDGE,
      maxHeight: FRAME_MAX_EDGE,
    });
    return { durationSec, frameUris: await Promise.all(frames.map(saveFrame)) };
  } finally {
    player.release();
  }
}
