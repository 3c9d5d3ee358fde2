import { backend } from '@/__tests__/support/backend';
import { postWebhook, SANDBOX_URL, setFault } from '@/__tests__/support/sandbox';
import { seedOwnListing } from '@/__tests__/support/studioBackend';
import { buildAudienceBody, buildLiveSession } from '@/__tests__/support/studioBuilders';

import { getControl, getText, pickDemoFiles } from '../support/preview';
import { defineScene } from '../support/scene';
import { pickSweepPanorama, waitForPanorama } from '../support/studio';

const TOUR_VIEWER_URL = '/studio/tour-viewer?tourId=tour-riverside-garden';

async function seedOwnAgent() {
  return { agentId: (await seedOwnListing()).agentId };
}

async function seedSession() {
  const listing = await seedOwnListing({ community: '滨江花园' });
  const { id, agentId } = await backend.seedRecord(
    'liveSessions',
    buildLiveSession(listing, { title: '浦东三房专场' }),
  );
  return { agentId, url: `/studio/live?id=${id}` };
}

async function pickVideo(page, t) {
  await getControl(page, t('studio.video.title')).click();
  await pickDemoFiles(page, t('studio.video.chooseFromGallery'), ['walkthrough.mp4']);
  await getText(page, t('studio.video.cover')).waitFor();
}

async function startStream(page, t) {
  await getControl(page, t('live.goLive')).click();
  await getControl(page, t('live.end')).waitFor();
  const sessionId = new URL(page.url()).searchParams.get('id');
  await postWebhook('portalLiveWebhook', buildAudienceBody(sessionId, 86, ['这套在几楼？', '能看一下厨房吗？']));
  await getText(page, '这套在几楼？').waitFor();
}

async function denyCapture(page, t) {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    navigator.permissions.query = async () => ({ state: 'denied' });
  });
  await page.reload();
  await getText(page, t('studio.accessDenied')).waitFor();
}

defineScene('studio', { url: '/studio' });
defineScene('studio-empty', { url: '/studio', seedData: seedOwnAgent });
defineScene('studio-library', { url: '/studio/library?tab=streams' });
defineScene('studio-listing-fields', {
  url: '/listings/edit?id=riverside-garden',
  prepareScreen: (page, t) => getControl(page, t('studio.tour.title')).scrollIntoViewIfNeeded(),
});

defineScene('studio-video-recorder', { url: '/studio/video-editor' });
defineScene('studio-video-denied', { url: '/studio/video-editor', prepareScreen: denyCapture });
defineScene('studio-video-review', { url: '/studio', prepareScreen: pickVideo });
defineScene('studio-video-player', { url: '/studio/video-player?listingId=riverside-garden' });
defineScene('studio-video-uploading', {
  url: '/studio',
  async seedData() {
    const { agentId } = await seedOwnAgent();
    await setFault({ partner: 'media', mode: 'slow', match: agentId });
    return { agentId };
  },
  async prepareScreen(page, t) {
    await pickVideo(page, t);
    await getControl(page, t('studio.chooseListing')).click();
    await getControl(page, 'Riverside Garden').click();
    await getText(page, '40%').waitFor();
  },
});

defineScene('studio-tour-viewer', { url: TOUR_VIEWER_URL, prepareScreen: waitForPanorama });
defineScene('studio-tour-error', {
  url: TOUR_VIEWER_URL,
  async prepareScreen(page, t) {
    await waitForPanorama(page);
    await page.route(`${SANDBOX_URL}/media/*`, (route) => route.abort());
    await getControl(page, '厨房', 'tab').click();
    await getText(page, t('studio.tour.loadFailed')).waitFor();
  },
});
defineScene('studio-tour-rooms', { url: '/studio/tour-editor?listingId=century-court' });
defineScene('studio-tour-refused', {
  url: '/studio/tour-editor?listingId=park-mansion',
  async prepareScreen(page, t) {
    await pickDemoFiles(page, t('studio.tour.addPanoramas'), ['kitchen-1.jpg']);
    await getText(page, t('studio.tour.refusedTitle')).waitFor();
  },
});
defineScene('studio-tour-doors', {
  url: '/studio/tour-editor?listingId=riverside-garden',
  async prepareScreen(page, t) {
    await getControl(page, t('studio.tour.doors'), 'tab').click();
    await waitForPanorama(page);
  },
});
defineScene('studio-tour-sweep', {
  async seedData() {
    const { id, agentId } = await seedOwnListing();
    return { agentId, url: `/studio/tour-editor?listingId=${id}` };
  },
  async prepareScreen(page, t) {
    await pickSweepPanorama(page, t('studio.tour.addPanoramas'));
    await getControl(page, t('studio.tour.doors'), 'tab').click();
    await waitForPanorama(page);
  },
});

defineScene('studio-live-editor', { url: '/studio/live-editor?id=pudong-stream' });
defineScene('studio-live-preview', { seedData: seedSession });
defineScene('studio-live-denied', { seedData: seedSession, prepareScreen: denyCapture });
defineScene('studio-live-on-air', { seedData: seedSession, prepareScreen: startStream });
defineScene('studio-live-reconnecting', {
  seedData: seedSession,
  async prepareScreen(page, t) {
    await startStream(page, t);
    await page.context().setOffline(true);
    await getText(page, t('live.reconnecting')).waitFor();
  },
});
defineScene('studio-live-summary', { url: '/studio/live?id=rental-stream' });
