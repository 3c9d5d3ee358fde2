import { buildLiveContent, INITIAL_LIVE_STATE } from '@/domain/studio/liveSession';
import { buildSavedTour, getTourId, type Hotspot } from '@/domain/studio/vrTour';
import { DAY_MS, getDayStartMs, getShanghaiDay, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { addTimestamp } from '@/functions/src/core/records';

import { getSandboxMediaUrl } from '../settings';
import { DEMO_AGENTS } from './agents';
import { writeRecord, type SeedContext } from './context';

const agentId = DEMO_AGENTS.chenJing.id;
const WALKTHROUGH_DURATION_SEC = 8;

const LIVING_ROOM = { id: 'living-room', name: '客厅', fileName: 'panorama-living-room.jpg', aspectRatio: 2 };
const BEDROOM = { id: 'bedroom', name: '主卧', fileName: 'panorama-bedroom.jpg', aspectRatio: 2 };
const KITCHEN = { id: 'kitchen', name: '厨房', fileName: 'panorama-kitchen.jpg', aspectRatio: 2 };

const ROOMS_BY_LISTING = {
  // An ordinary photo, which makes processing fail.
  'century-court': [BEDROOM, { ...KITCHEN, fileName: 'kitchen-1.jpg', aspectRatio: 1.5 }],
  'harbour-lofts': [KITCHEN, LIVING_ROOM],
  'riverside-garden': [LIVING_ROOM, BEDROOM, KITCHEN],
};
const HOTSPOTS: Hotspot[] = [
  { roomId: LIVING_ROOM.id, targetRoomId: BEDROOM.id, yaw: 115, pitch: -5 },
  { roomId: LIVING_ROOM.id, targetRoomId: KITCHEN.id, yaw: -24, pitch: -2 },
  { roomId: BEDROOM.id, targetRoomId: LIVING_ROOM.id, yaw: 106, pitch: -7 },
  { roomId: KITCHEN.id, targetRoomId: LIVING_ROOM.id, yaw: 105, pitch: -9 },
];
const VIDEO_COVERS_BY_LISTING = {
  'harbour-lofts': 'kitchen-2.jpg',
  'plane-tree-court': 'bedroom-2.jpg',
  'riverside-garden': 'living-room-1.jpg',
};

/** Writes tours as processing. The `processTour` trigger then checks them and links their listings. */
async function seedTours(context: SeedContext): Promise<void> {
  for (const [listingId, demoRooms] of Object.entries(ROOMS_BY_LISTING)) {
    const rooms = demoRooms.map(({ fileName, ...room }) => {
      const url = getSandboxMediaUrl(context.address, fileName);
      return { ...room, panoramaUrl: url, thumbnailUrl: url };
    });
    const tour = buildSavedTour(listingId, { rooms, hotspots: HOTSPOTS }, undefined);
    await writeRecord(context, 'vrTours', { id: getTourId(listingId), agentId }, tour);
  }
}

async function seedVideos({ db, address }: SeedContext): Promise<void> {
  for (const [listingId, coverName] of Object.entries(VIDEO_COVERS_BY_LISTING)) {
    const video = {
      videoUrl: getSandboxMediaUrl(address, 'walkthrough.mp4'),
      videoCoverUrl: getSandboxMediaUrl(address, coverName),
      videoDurationSec: WALKTHROUGH_DURATION_SEC,
    };
    await db.doc(`listings/${listingId}`).update(addTimestamp(video));
  }
}

async function seedLiveSessions(context: SeedContext): Promise<void> {
  const eveningMs = getDayStartMs(getShanghaiDay(context.getNowMs())) + 19.5 * HOUR_MS;
  const listingIds = ['riverside-garden', 'century-court', 'park-mansion'];
  const scheduledContent = buildLiveContent({ title: '浦东三房专场', listingIds, scheduledAt: eveningMs + DAY_MS });
  await writeRecord(
    context,
    'liveSessions',
    { id: 'pudong-stream', agentId },
    { ...scheduledContent, ...INITIAL_LIVE_STATE },
  );

  const startedAt = eveningMs - 3 * DAY_MS;
  await writeRecord(
    context,
    'liveSessions',
    { id: 'rental-stream', agentId },
    {
      ...buildLiveContent({ title: '地铁口整租好房', listingIds: ['harbour-lofts', 'ginkgo-lane'], scheduledAt: null }),
      channel: 'channel-rental-stream',
      status: 'ended',
      endReason: 'finished',
      peakViewers: 112,
      startedAt,
      endedAt: startedAt + 42.3 * MINUTE_MS,
    },
  );
}

export async function seedStudio(context: SeedContext): Promise<void> {
  await seedVideos(context);
  await seedTours(context);
  await seedLiveSessions(context);
}
