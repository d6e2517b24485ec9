import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base } from './fixtures';
import { PICTURE_SIZE } from './packagePictures';

interface CameraFixtures {
  /** Renders an HTML picture as a JPEG. */
  renderPicture(html: string): Promise<Buffer>;
  /** Sets what Chromium's fake camera shows the next time that it starts. */
  setCameraPicture(html: string): Promise<void>;
}

export const test = base.extend<CameraFixtures, { cameraFilePath: string }>({
  cameraFilePath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies here.
    async ({}, use) => {
      const directory = mkdtempSync(path.join(tmpdir(), 'doseleaf-camera-'));
      await use(path.join(directory, 'picture.mjpeg'));
      rmSync(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions, cameraFilePath }, use) =>
      use({
        ...launchOptions,
        args: [
          ...(launchOptions.args ?? []),
          `--use-file-for-fake-video-capture=${cameraFilePath}`,
        ],
      }),
    { scope: 'worker' },
  ],

  permissions: ['camera'],

  renderPicture: ({ browser }, use) =>
    use(async (html) => {
      const page = await browser.newPage({
        viewport: PICTURE_SIZE,
        deviceScaleFactor: 1,
        isMobile: false,
      });
      await page.setContent(html);
      const picture = await page.screenshot({ type: 'jpeg', quality: 90 });
      await page.close();
      return picture;
    }),

  setCameraPicture: ({ renderPicture, cameraFilePath }, use) =>
    use(async (html) => writeFileSync(cameraFilePath, await renderPicture(html))),
});
