import fc from 'fast-check';

import { getAudienceChanges, MAX_RECENT_COMMENT_COUNT } from '@/domain/studio/liveAudience';
import { buildLiveFormSchema, sortLiveSessions } from '@/domain/studio/liveSession';
import { findPanoramaError, getFieldOfView } from '@/domain/studio/panorama';
import { assertVideoSize, getVideoContentType, MAX_VIDEO_BYTES, parseVideoDuration } from '@/domain/studio/video';
import { buildSavedTour, setHotspot, tourContentSchema } from '@/domain/studio/vrTour';

import { buildListing, NOW_MS } from '../support/builders';
import { buildLiveSession, buildRoom, buildTour } from '../support/studioBuilders';

const listing = buildListing();

describe('panoramas', () => {
  test.each([
    ['a 360° camera picture', 6720, 3360, null],
    ['a 2:1 picture cropped by a pixel', 4096, 2047, null],
    ['a phone sweep', 16_382, 3628, null],
    ['a 4:3 photo', 4032, 3024, 'notPanorama'],
    ['a 16:9 photo', 3840, 2160, 'notPanorama'],
    ['a 20:9 full-screen photo', 4000, 1800, 'notPanorama'],
    ['a vertical sweep', 3628, 16_382, 'notPanorama'],
    ['an image without a size', 0, 0, 'notPanorama'],
    ['a compressed copy', 1280, 640, 'panoramaTooSmall'],
  ])('classifies %s (%i×%i) as error %s', (_description, width, height, expectedError) => {
    expect(findPanoramaError({ width, height })).toBe(expectedError);
  });

  test('maps a sweep to at most 360° without distortion', () => {
    fc.assert(
      fc.property(fc.double({ min: 2.4, max: 12, noNaN: true }), (aspectRatio) => {
        const { horizontalDegrees, verticalDegrees } = getFieldOfView(aspectRatio);
        expect(horizontalDegrees).toBeLessThanOrEqual(360);
        expect(horizontalDegrees / verticalDegrees).toBeCloseTo(aspectRatio);
      }),
    );
  });
});

describe('tours', () => {
  const tour = buildTour(listing);

  test('drops the hotspots that lead to a removed room', () => {
    expect(buildSavedTour(listing.id, { ...tour, rooms: [tour.rooms[0]] }, tour).hotspots).toEqual([]);
  });

  test('stays ready when its rooms are only reordered', () => {
    expect(buildSavedTour(listing.id, { ...tour, rooms: tour.rooms.toReversed() }, tour).status).toBe('ready');
  });

  test('moves a hotspot that is set again', () => {
    const movedHotspot = { ...tour.hotspots[0], yaw: 90 };

    expect(setHotspot(tour.hotspots, movedHotspot)).toEqual([movedHotspot]);
  });

  test.each([
    ['no room', []],
    ['a blank name', [buildRoom({ name: '\u3000' })]],
    ['a repeated room id', [buildRoom(), buildRoom()]],
    ['21 rooms', Array.from({ length: 21 }, (_, index) => buildRoom({ id: `room-${index}` }))],
  ])('rejects content with %s', (_description, rooms) => {
    expect(tourContentSchema.safeParse({ rooms, hotspots: [] }).success).toBe(false);
  });
});

describe('videos', () => {
  test('accepts a recording that ran a few frames over the limit', () => {
    expect(parseVideoDuration(180.2)).toBe(180);
  });

  test.each([
    [2.9, 'videoTooShort'],
    [181, 'videoTooLong'],
    [NaN, 'unreadableVideo'],
  ])('rejects a duration of %d s with %s', (durationSec, code) => {
    expect(() => parseVideoDuration(durationSec)).toThrow(expect.objectContaining({ code }));
  });

  test('rejects a file one byte over the size limit', () => {
    expect(() => assertVideoSize(MAX_VIDEO_BYTES + 1)).toThrow(expect.objectContaining({ code: 'videoTooLarge' }));
  });

  test('derives the content type of a recording from its extension', () => {
    expect(getVideoContentType({ uri: 'file:///cache/clip.MOV' })).toBe('video/quicktime');
  });

  test('rejects a WebM file', () => {
    expect(() => getVideoContentType({ uri: 'file:///clip', mimeType: 'video/webm' })).toThrow(/MP4 or QuickTime/);
  });
});

describe('live sessions', () => {
  const liveSession = buildLiveSession(listing, { status: 'live' });

  function buildReport(index: number, viewerCount: number, text = 'Which floor?') {
    const comment = { commentId: `comment-${index}`, displayName: 'Viewer', text, sentAt: NOW_MS + index };
    return { sessionId: liveSession.id, reportedAt: NOW_MS + index, viewerCount, comments: [comment] };
  }

  function applyReports(reports, session = liveSession) {
    return reports.reduce((current, report) => ({ ...current, ...getAudienceChanges(current, report) }), session);
  }

  test('reaches the same audience state when reports repeat and arrive in reverse order', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(), { maxLength: 50, size: 'max' }), (viewerCounts) => {
        const reports = viewerCounts.map((viewerCount, index) => buildReport(index, viewerCount));
        expect(applyReports([...reports, ...reports].reverse())).toEqual(applyReports(reports));
      }),
    );
  });

  test('keeps the peak when viewers leave', () => {
    expect(applyReports([buildReport(0, 112), buildReport(1, 86)])).toMatchObject({
      viewerCount: 86,
      peakViewers: 112,
    });
  });

  test('keeps only the most recent comments', () => {
    const reports = Array.from({ length: MAX_RECENT_COMMENT_COUNT + 1 }, (_, index) => buildReport(index, 1));

    expect(applyReports(reports).recentComments[0].id).toBe('comment-1');
  });

  test('masks a phone number in a comment', () => {
    expect(applyReports([buildReport(0, 1, '电话138 0013 8000')]).recentComments[0].text).toBe('电话138****8000');
  });

  test('takes only the peak from a report after the end', () => {
    expect(getAudienceChanges({ ...liveSession, status: 'ended' }, buildReport(0, 9))).toEqual({ peakViewers: 9 });
  });

  test('rejects a schedule in the past', () => {
    const form = { title: 'Weekend tour', listingIds: [listing.id], scheduledAt: NOW_MS - 1 };

    expect(buildLiveFormSchema(NOW_MS).safeParse(form).error.issues[0].message).toBe('liveTimeInPast');
  });

  test('lists live, scheduled and ended sessions in that order, without cancelled ones', () => {
    const sessions = [
      buildLiveSession(listing, { id: 'cancelled', status: 'ended', endReason: 'cancelled' }),
      buildLiveSession(listing, { id: 'finished', status: 'ended', endReason: 'finished' }),
      buildLiveSession(listing, { id: 'later', scheduledAt: NOW_MS + 2 }),
      buildLiveSession(listing, { id: 'sooner', scheduledAt: NOW_MS + 1 }),
      buildLiveSession(listing, { id: 'live', status: 'live' }),
    ];

    expect(sortLiveSessions(sessions).map(({ id }) => id)).toEqual(['live', 'sooner', 'later', 'finished']);
  });
});
