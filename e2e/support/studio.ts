import { expect, type Page } from '@playwright/test';

import { backend } from '@/__tests__/support/backend';
import { buildListing } from '@/__tests__/support/builders';

import { getControl } from './preview';

export async function seedOwnListing(overrides = {}) {
  const { id: agentId } = await backend.seedAgent();
  return backend.seedRecord('listings', buildListing({ agentId, ...overrides }));
}

export function getHotspot(page: Page, roomName: string) {
  return page.frameLocator('iframe').getByRole('button', { name: roomName, exact: true });
}

export async function waitForPanorama(page: Page) {
  await expect(page.frameLocator('iframe').locator('canvas')).toBeVisible();
  await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
}

/** Taps the centre of the panorama and picks the target room. */
export async function addDoor(page: Page, optionName: string) {
  await waitForPanorama(page);
  await page.locator('iframe').click();
  await getControl(page, optionName).click();
}
