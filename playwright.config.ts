import { defineConfig } from '@playwright/test';

import { readBackendAddress } from './dev/backend/address';
import { findChromium } from './dev/backend/prerequisites';
import { getServiceUrl } from './dev/settings';

const WEBGL_ARGUMENTS = [
  '--use-gl=angle',
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  '--disable-gpu-compositing',
];
const CAMERA_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter',
];
const LOOPBACK_ONLY_ARGUMENT = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1';

export default defineConfig({
  outputDir: '.cache/playwright',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  retries: process.env.CI ? 2 : 0,
  use: {
    baseURL: getServiceUrl(readBackendAddress(), 'preview'),
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [...WEBGL_ARGUMENTS, ...CAMERA_ARGUMENTS, LOOPBACK_ONLY_ARGUMENT],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
