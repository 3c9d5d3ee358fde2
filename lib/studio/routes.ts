import { router } from 'expo-router';

export const LIBRARY_TABS = ['tours', 'videos', 'streams'] as const;
export type LibraryTab = (typeof LIBRARY_TABS)[number];

export function openLibrary(tab: LibraryTab): void {
  router.push({ pathname: '/studio/library', params: { tab } });
}

export function openTourEditor(listingId: string): void {
  router.push({ pathname: '/studio/tour-editor', params: { listingId } });
}

export function openVideoPlayer(listingId: string): void {
  router.push({ pathname: '/studio/video-player', params: { listingId } });
}
