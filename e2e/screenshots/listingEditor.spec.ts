import { backend } from '@/__tests__/support/backend';
import { buildListing, buildPhotoUrls, PUDONG } from '@/__tests__/support/builders';
import { setFault } from '@/__tests__/support/sandbox';
import { getRegionName } from '@/domain/regions';

import { fillField, getControl, getText, pickDemoFiles } from '../support/preview';
import { defineScene } from '../support/scene';

const NEW_LISTING_URL = '/listings/edit';
const FULL_CONTENT = {
  community: '滨江花园',
  address: '浦明路258号',
  title: '顶级江景三房，满五唯一',
  description: '南北通透，客厅和主卧看江，5分钟到地铁。',
  photoUrls: buildPhotoUrls(7),
  orientations: ['south', 'north'],
  decoration: 'fine',
  hasLift: true,
  yearBuilt: 2012,
  location: { latitude: 31.23, longitude: 121.5 },
  building: '3',
  unitNumber: '1201',
  propertyOwnerName: '王女士',
  propertyOwnerPhoneMasked: '138****8000',
};

/** Seeds the listing twice, so that the editor also points out the duplicate. */
async function seedListing(overrides = {}) {
  const { id: agentId } = await backend.seedAgent();
  await backend.seedRecord('listings', buildListing({ agentId, ...FULL_CONTENT }));
  const { id } = await backend.seedRecord('listings', buildListing({ agentId, ...FULL_CONTENT, ...overrides }));
  return { agentId, url: `/listings/edit?id=${id}` };
}

async function seedMediaFault(mode) {
  const { id: agentId } = await backend.seedAgent();
  await setFault({ partner: 'media', mode, match: agentId, delayMs: 60_000 });
  return { agentId, url: NEW_LISTING_URL };
}

async function addTwoPhotos(page, t) {
  await pickDemoFiles(page, t('listingEditor.photos.gallery'), ['living-room-1.jpg', 'kitchen-1.jpg']);
  await getControl(page, t('listingEditor.photos.photo', { position: 2 })).waitFor();
}

function defineSectionScene(name: string, headingKey: string) {
  defineScene(name, {
    seedData: seedListing,
    prepareScreen: (page, t) =>
      getControl(page, t(headingKey), 'heading').evaluate((heading) =>
        heading.parentElement.parentElement.scrollIntoView(),
      ),
  });
}

function defineOverlayScene(name: string, getLabel) {
  defineScene(name, { seedData: seedListing, prepareScreen: (page, t) => getControl(page, getLabel(t)).click() });
}

defineScene('editor-new', { url: NEW_LISTING_URL });

defineScene('editor-blocked', {
  seedData: () => seedMediaFault('slow'),
  async prepareScreen(page, t, language) {
    await addTwoPhotos(page, t);
    await fillField(page, t('property.fields.community'), '花园里');
    await getControl(page, t('property.fields.district')).click();
    await getControl(page, getRegionName(PUDONG, language)).click();
    await fillField(page, t('property.fields.areaM2'), '89.5');
    await fillField(page, t('property.fields.price'), language === 'zh' ? '680' : '6,800,000');
    await getControl(page, t('listingEditor.publish')).click();
  },
});

defineScene('editor-upload-failed', {
  seedData: () => seedMediaFault('refusing'),
  async prepareScreen(page, t) {
    await addTwoPhotos(page, t);
    await getText(page, t('listingEditor.photos.uploadFailed')).waitFor({ timeout: 40_000 });
  },
});

defineScene('editor-restored-offline', {
  url: NEW_LISTING_URL,
  async prepareScreen(page, t) {
    await getControl(page, t('property.kinds.rent'), 'tab').click();
    await getControl(page, t('property.types.shop')).click();
    await getText(page, t('listingEditor.autosaved')).waitFor();
    await page.reload();
    await getText(page, t('listingEditor.restored')).waitFor();
    await page.context().setOffline(true);
    await addTwoPhotos(page, t);
  },
});

defineScene('editor-leave', {
  seedData: seedListing,
  async prepareScreen(page, t) {
    await getControl(page, t('property.types.villa')).click();
    await getControl(page, t('common.back')).click();
  },
});

defineScene('editor-camera-denied', {
  url: NEW_LISTING_URL,
  async prepareScreen(page, t) {
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
      navigator.permissions.query = async () => ({ state: 'denied' });
    });
    await getControl(page, t('listingEditor.photos.camera')).click();
    await getText(page, t('listingEditor.camera.blocked')).waitFor();
  },
});

defineSectionScene('editor-property', 'listingEditor.sections.property');
defineSectionScene('editor-description', 'listingEditor.sections.description');
defineSectionScene('editor-details', 'listingEditor.sections.details');
defineSectionScene('editor-private', 'property.fields.location');
defineOverlayScene('editor-quality', (t) => t('listingEditor.quality.label', { score: 30 }));
defineOverlayScene('editor-photo-menu', (t) => t('listingEditor.photos.photo', { position: 2 }));
defineOverlayScene('editor-district', (t) => t('property.fields.district'));
defineOverlayScene('editor-map', (t) => t('listingEditor.location.pick'));
defineOverlayScene('editor-camera', (t) => t('listingEditor.photos.camera'));
defineScene('editor-traded', { seedData: () => seedListing({ status: 'traded' }) });
