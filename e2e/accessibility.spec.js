import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './support/fixtures';
import {captureStableFrame, listScenes} from './support/scenes';

const MINIMUM_TARGET_SIZE = 48;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

const listSeriousViolations = async page => {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
};

const listUndersizedControls = async page => {
  const controls = await CONTROL_ROLES.map(role => page.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll(elements =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls.filter(
    ({width, height}) => Math.min(width, height) < MINIMUM_TARGET_SIZE,
  );
};

for (const scene of listScenes()) {
  test(`${scene.name} is accessible`, async ({server, admin, openApp}) => {
    const page = await scene.open({server, admin, openApp});
    await captureStableFrame(page);

    expect.soft(await listSeriousViolations(page)).toEqual([]);
    expect(await listUndersizedControls(page)).toEqual([]);
  });
}
