import { router } from 'expo-router';
import { createStore } from 'zustand/vanilla';

import type { ListingVideo } from '@/domain/studio/video';

import type { VideoClip } from './videoClip';

export interface VideoRequest {
  /** Without it the video editor opens the camera. */
  galleryClip?: VideoClip;
  /** Receives the result. Without it the video editor asks for a listing and saves the video there. */
  onSave?: (video: ListingVideo) => unknown;
}

/** Hands a request to the video editor's route, because route parameters cannot hold a callback. */
export const videoRequestStore = createStore<{ request: VideoRequest }>(() => ({ request: {} }));

export function openVideoEditor(request: VideoRequest): void {
  videoRequestStore.setState({ request });
  router.push('/studio/video-editor');
}
