import { readFileSync } from 'node:fs';

import { readBackendAddress } from '@/dev/backend/address';
import { getSandboxMediaUrl } from '@/dev/settings';
import { createSandboxBucket } from '@/dev/standIns/sandboxBucket';
import type { Listing } from '@/domain/listings/listing';
import { buildLiveContent, INITIAL_LIVE_STATE, type LiveSession } from '@/domain/studio/liveSession';
import { buildSavedTour, getTourId, type TourRoom, type VrTour } from '@/domain/studio/vrTour';

import { buildRecordFields, NOW_MS } from './builders';
import { getDemoAsset, getFilePath } from './demoMedia';
import { SANDBOX_URL } from './sandbox';

function getDemoUrl(fileName: string) {
  return getSandboxMediaUrl(readBackendAddress(), fileName);
}

export const DEMO_VIDEO = {
  videoUrl: getDemoUrl('walkthrough.mp4'),
  videoCoverUrl: getDemoUrl('living-room-1.jpg'),
  videoDurationSec: 8,
};

export function buildRoom(overrides: Partial<TourRoom> = {}): TourRoom {
  const url = getDemoUrl('panorama-living-room.jpg');
  return { id: 'living-room', name: 'Living room', panoramaUrl: url, thumbnailUrl: url, aspectRatio: 2, ...overrides };
}

/** A ready tour of `listing` with a door from the living room to the kitchen. */
export function buildTour(listing: Listing, overrides: Partial<VrTour> = {}): VrTour {
  const kitchen = buildRoom({ id: 'kitchen', name: 'Kitchen', panoramaUrl: getDemoUrl('panorama-kitchen.jpg') });
  const content = {
    rooms: overrides.rooms ?? [buildRoom(), kitchen],
    hotspots: [{ roomId: 'living-room', targetRoomId: 'kitchen', yaw: 10, pitch: 0 }],
  };
  return {
    ...buildSavedTour(listing.id, content, undefined),
    id: getTourId(listing.id),
    agentId: listing.agentId,
    updatedAt: NOW_MS,
    status: 'ready',
    ...overrides,
  };
}

/** A session of `listing` that has not started. */
export function buildLiveSession(listing: Listing, overrides: Partial<LiveSession> = {}): LiveSession {
  return {
    ...buildRecordFields(),
    ...buildLiveContent({ title: 'Weekend tour', listingIds: [listing.id], scheduledAt: null }),
    ...INITIAL_LIVE_STATE,
    agentId: listing.agentId,
    ...overrides,
  };
}

/** A body of `portalLiveWebhook`, with one comment per text. */
export function buildAudienceBody(sessionId: string, viewerCount: number, commentTexts: string[] = []) {
  const reportedAt = new Date().toISOString();
  const comments = commentTexts.map((text, index) => ({
    commentId: `comment-${index}`,
    displayName: `Viewer ${2841 + index}`,
    text,
    sentAt: reportedAt,
  }));
  return { sessionId, reportedAt, viewerCount, comments };
}

/** Stores a file of dev/demo-media as an upload of `agentId`, and returns its URL. */
export async function uploadDemoFile(agentId: string, fileName: string) {
  const body = readFileSync(getFilePath(getDemoAsset(fileName).uri));
  const request = { contentType: 'image/jpeg', sizeBytes: body.length } as const;
  const { uploadUrl, url } = await createSandboxBucket(readBackendAddress()).createUploadUrl(agentId, request);
  await fetch(uploadUrl, { method: 'PUT', body });
  return url;
}

export async function readSandboxStream(sessionId: string) {
  return (await fetch(`${SANDBOX_URL}/control/streams/${sessionId}`)).json();
}
