import * as z from '@/vendor/zod';

import type { PortalSync } from '../portal/portalSync';
import type { OwnedRecord, RecordContent } from '../record';
import { buildRequiredTextSchema, mediaUrlSchema, recordIdSchema } from '../schemas';
import type { PanoramaErrorCode } from './panorama';

export const MAX_ROOM_COUNT = 20;
const MAX_ROOM_NAME_LENGTH = 30;

const tourRoomSchema = z.object({
  id: recordIdSchema,
  name: buildRequiredTextSchema(MAX_ROOM_NAME_LENGTH),
  panoramaUrl: mediaUrlSchema,
  thumbnailUrl: mediaUrlSchema,
  aspectRatio: z.number().check(z.positive()),
});

/** A door from `roomId` to `targetRoomId`. Angles are degrees from the centre of the panorama. */
const hotspotSchema = z.object({
  roomId: recordIdSchema,
  targetRoomId: recordIdSchema,
  yaw: z.number().check(z.gte(-180), z.lte(180)),
  pitch: z.number().check(z.gte(-90), z.lte(90)),
});

export const tourContentSchema = z.object({
  /** The tour opens in the first room. */
  rooms: z.array(tourRoomSchema).check(
    z.minLength(1, 'required'),
    z.maxLength(MAX_ROOM_COUNT, 'tooLong'),
    z.refine((rooms) => new Set(rooms.map(({ id }) => id)).size === rooms.length, 'invalidInput'),
  ),
  hotspots: z.array(hotspotSchema).check(z.maxLength(MAX_ROOM_COUNT ** 2, 'tooLong')),
});

export type TourRoom = z.infer<typeof tourRoomSchema>;
export type Hotspot = z.infer<typeof hotspotSchema>;
export type TourContent = z.infer<typeof tourContentSchema>;
export type ViewDirection = Pick<Hotspot, 'yaw' | 'pitch'>;

export interface TourFailure {
  roomId: string;
  reason: PanoramaErrorCode | 'fileMissing' | 'fileUnreadable' | 'storageUnavailable';
}

export interface VrTour extends OwnedRecord, TourContent {
  listingId: string;
  /** `panoramaUrls[index]` is the panorama of `rooms[index]`. */
  panoramaUrls: string[];
  status: 'processing' | 'ready' | 'failed';
  failure: TourFailure | null;
  portalSync?: PortalSync;
}

/** Deriving the id limits a listing to one tour, even when two offline phones create it. */
export function getTourId(listingId: string): string {
  return `tour-${listingId}`;
}

export function listTourFileUrls({ rooms = [] }: Partial<TourContent> = {}): string[] {
  return rooms.flatMap(({ panoramaUrl, thumbnailUrl }) => [panoramaUrl, thumbnailUrl]);
}

export function removeHotspot(hotspots: Hotspot[], door: Pick<Hotspot, 'roomId' | 'targetRoomId'>): Hotspot[] {
  return hotspots.filter(({ roomId, targetRoomId }) => roomId !== door.roomId || targetRoomId !== door.targetRoomId);
}

/** A room has one hotspot per target room, so setting it again moves it. */
export function setHotspot(hotspots: Hotspot[], hotspot: Hotspot): Hotspot[] {
  return [...removeHotspot(hotspots, hotspot), hotspot];
}

/** Builds the tour that a save produces. A ready tour stays ready unless `content` has an unchecked panorama. */
export function buildSavedTour(
  listingId: string,
  { rooms, hotspots }: TourContent,
  previousTour: VrTour | undefined,
): RecordContent<VrTour> {
  const panoramaUrls = rooms.map(({ panoramaUrl }) => panoramaUrl);
  const checkedUrls = previousTour?.status === 'ready' ? previousTour.panoramaUrls : [];
  const roomIds = new Set(rooms.map(({ id }) => id));
  return {
    listingId,
    rooms,
    hotspots: hotspots.filter(
      ({ roomId, targetRoomId }) => roomId !== targetRoomId && roomIds.has(roomId) && roomIds.has(targetRoomId),
    ),
    panoramaUrls,
    status: panoramaUrls.every((url) => checkedUrls.includes(url)) ? 'ready' : 'processing',
    failure: null,
  };
}
