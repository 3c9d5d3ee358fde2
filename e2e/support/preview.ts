import path from 'node:path';

import type { Page } from '@playwright/test';

import { readBackendAddress } from '@/dev/backend/address';

const PHONE_INSETS = { top: 47, bottom: 34 };

/** Opens the preview at `url` with a phone's insets. Without `agentId` it starts signed out. */
export async function openApp(page: Page, { agentId, url = '/' }: { agentId?: string; url?: string } = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  page.on('pageerror', (error) => console.error(error));
  await page.addInitScript((settings) => Object.assign(window, { previewSettings: settings }), {
    address: readBackendAddress(),
    agentId,
  });
  await page.goto(url);
}

/** Screens beneath the current one stay in the page, so these take the last visible match. */
export function getControl(page: Page, name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
  return page.getByRole(role, { name, exact: true }).last();
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

/** A balance shows a dash, not a skeleton, until it has loaded. */
export function waitForBalance(page: Page) {
  return getText(page, /^¥[\d,]+\.\d\d$/).waitFor();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

/** Presses the control that opens the gallery, and picks files of dev/demo-media. */
export async function pickDemoFiles(page: Page, controlName: string | RegExp, fileNames: string[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getControl(page, controlName).click()]);
  await chooser.setFiles(fileNames.map((fileName) => path.resolve('dev/demo-media', fileName)));
}
