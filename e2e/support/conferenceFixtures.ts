import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { HOUR_MS } from '@wardtally/domain';
import { getChromiumOptions } from '../../dev/browser';
import { buildWeeklyConferences } from '../../server/src/features/conferences/conference-series';
import { insertConferences } from '../../server/src/features/conferences/conferences.queries';
import { getControl, openTile, signIn, tapControl } from './actions';
import { expect, test as baseTest } from './fixtures';

export const test = baseTest.extend({
  /** A conference that is under way. */
  conference: [
    async ({ database, program }, provide) => {
      const fields = {
        id: randomUUID(),
        title: 'Grand Rounds',
        start: new Date().toISOString(),
        end: new Date(Date.now() + HOUR_MS).toISOString(),
        locationId: program.locationIds['Main OR'],
      };
      const [conference] = buildWeeklyConferences(fields, 1, program);
      await insertConferences(database, [conference]);
      await provide(conference);
    },
    { auto: true },
  ],

  /** A signed-in resident, in a Chromium whose camera plays a picture file. */
  cameraDevice: async ({ playwright, createUser }, provide, testInfo) => {
    const videoPath = testInfo.outputPath('camera.mjpeg');
    const { executablePath, args } = getChromiumOptions();
    const browser = await playwright.chromium.launch({
      executablePath,
      args: [
        ...args,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    });
    const page = await browser.newPage({ permissions: ['camera'] });
    await writeFile(videoPath, await page.screenshot({ type: 'jpeg' }));
    await page.goto('/');
    await signIn(page, (await createUser('gme')).email);
    await provide({
      page,
      async pointCameraAt(codePage) {
        await expect(
          getControl(codePage, 'Attendance code', 'img'),
        ).toBeVisible();
        await writeFile(videoPath, await codePage.screenshot({ type: 'jpeg' }));
      },
    });
    await browser.close();
  },

  /** The coordinator's page, on the conference's roster. */
  openRoster: ({ createUser, openApp }, provide) =>
    provide(async contextOptions => {
      const page = await openApp(
        await createUser('coordinator'),
        contextOptions,
      );
      await openTile(page, 'Conferences');
      await tapControl(page, /^Grand Rounds/);
      return page;
    }),
});
