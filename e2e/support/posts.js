/** Publishes a public news item, unless `overrides` say otherwise. */
export const publishItem = (admin, overrides) =>
  admin.post('/admin/items', {
    category: 'news',
    title: 'New clinic hours',
    audience: 'public',
    status: 'published',
    ...overrides,
  });

export const createGroup = (admin, name) => admin.post('/admin/groups', {name});

export const chooseFile = async (page, buttonName, file) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', {name: buttonName}).click(),
  ]);
  await fileChooser.setFiles(file);
};

/** Adds a photo to the post that is open in Compose. */
export const addPhoto = async (page, file) => {
  await page.getByRole('button', {name: 'Add a photo'}).click();
  await chooseFile(page, 'Choose a photo', file);
};

/** Attaches a file to the post that is open in Compose. */
export const attachFile = (page, file) =>
  chooseFile(page, 'Attach a file', file);

/** `localTime` has the form YYYY-MM-DDTHH:mm. */
export const pickDateTime = async (page, label, localTime) => {
  await page.getByRole('button', {name: label, exact: true}).click();
  await page.getByLabel(`${label} picker`).fill(localTime);
  await page.getByRole('button', {name: 'Confirm'}).click();
};

export const fillField = (page, label, text) =>
  page.getByRole('textbox', {name: label, exact: true}).fill(text);

/** Publishes the post that is open in Compose to the group called `groupName`. */
export const publishToGroup = async (page, groupName) => {
  await page.getByRole('tab', {name: 'Groups'}).click();
  await page.getByRole('checkbox', {name: groupName}).click();
  await page.getByRole('button', {name: 'Publish'}).click();
  await page.getByText('Post published').waitFor();
};
