import fs from 'node:fs/promises';
import path from 'node:path';
import {test} from './support/fixtures';
import {captureStableFrame, listScenes} from './support/scenes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots');
const SMALL_VIEWPORT = {width: 320, height: 568};

const saveScreenshot = async (page, fileName) => {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  await fs.mkdir(path.dirname(filePath), {recursive: true});
  await fs.writeFile(filePath, await captureStableFrame(page));
};

for (const scene of listScenes()) {
  test(scene.name, async ({server, admin, openApp}) => {
    const page = await scene.open({server, admin, openApp});
    await saveScreenshot(page, `${scene.name}.light.png`);

    await page.emulateMedia({colorScheme: 'dark'});
    await saveScreenshot(page, `${scene.name}.dark.png`);

    await page.emulateMedia({colorScheme: 'light'});
    await page.setViewportSize(SMALL_VIEWPORT);
    await saveScreenshot(page, `${scene.name}.small.png`);
  });
}

test.describe('at 200% text', () => {
  test.use({textScale: 2});

  for (const scene of listScenes()) {
    test(scene.name, async ({server, admin, openApp}) => {
      const page = await scene.open({server, admin, openApp});
      await saveScreenshot(page, `${scene.name}.large-text.png`);
    });
  }
});
