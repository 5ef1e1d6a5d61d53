const POINT_COUNT = 36;

/** Draws a series of loops on the open signature sheet. */
export const drawSignature = async page => {
  const pad = page.getByRole('img', {name: 'Signature pad'});
  // Hovering waits until the sheet has stopped moving.
  await pad.hover();
  const {x, y, width, height} = await pad.boundingBox();

  const moveToPoint = index => {
    const fraction = index / POINT_COUNT;
    return page.mouse.move(
      x + width * (0.15 + 0.7 * fraction + 0.05 * Math.sin(index * 0.8)),
      y + height * (0.5 + 0.2 * (1 - 0.7 * fraction) * Math.cos(index * 0.8)),
    );
  };

  await moveToPoint(0);
  await page.mouse.down();
  for (let index = 1; index <= POINT_COUNT; index += 1) {
    await moveToPoint(index);
  }
  await page.mouse.up();
};
