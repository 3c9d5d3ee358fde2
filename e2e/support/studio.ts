import { expect, type Page } from '@playwright/test';

import { buildRoom } from '@/__tests__/support/studioBuilders';

import { getControl } from './preview';

export function getHotspot(page: Page, roomName: string) {
  return page.frameLocator('iframe').getByRole('button', { name: roomName, exact: true });
}

export async function waitForPanorama(page: Page) {
  await expect(page.frameLocator('iframe').locator('canvas')).toBeVisible();
  await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
}

/** Picks a 4:1 crop of a demo panorama, which is the shape of a phone's sweep. */
export async function pickSweepPanorama(page: Page, controlName: string) {
  const dataUrl = await page.evaluate(async (url) => {
    const image = await createImageBitmap(await (await fetch(url)).blob());
    const { width, height } = image;
    const canvas = Object.assign(document.createElement('canvas'), { width: 4800, height: 1200 });
    canvas.getContext('2d').drawImage(image, width / 6, height / 3, (width * 2) / 3, height / 3, 0, 0, 4800, 1200);
    return canvas.toDataURL('image/jpeg');
  }, buildRoom().panoramaUrl);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getControl(page, controlName).click()]);
  await chooser.setFiles({
    name: 'sweep.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  });
}

/** Taps the centre of the panorama and picks the target room. */
export async function addDoor(page: Page, optionName: string) {
  await waitForPanorama(page);
  await page.locator('iframe').click();
  await getControl(page, optionName).click();
}
