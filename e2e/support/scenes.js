import fs from 'node:fs';
import path from 'node:path';
import {expect} from '@playwright/test';

const SCENES_DIRECTORY = path.resolve(__dirname, '../scenes');

/** Returns every scene of e2e/scenes, named `<file>/<scene>`. */
export const listScenes = () =>
  fs.readdirSync(SCENES_DIRECTORY).flatMap(fileName => {
    const scenes = require(path.join(SCENES_DIRECTORY, fileName)).default;
    const areaName = path.basename(fileName, '.js');
    return scenes.map(scene => ({...scene, name: `${areaName}/${scene.name}`}));
  });

/** Returns a PNG of `page` once two consecutive frames are identical. */
export const captureStableFrame = async page => {
  let previousFrame = await page.screenshot();
  const isFrameStable = async () => {
    const frame = await page.screenshot();
    const isUnchanged = frame.equals(previousFrame);
    previousFrame = frame;
    return isUnchanged;
  };
  await expect.poll(isFrameStable, {intervals: [100]}).toBe(true);
  return previousFrame;
};
