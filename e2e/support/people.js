export const requireApproval = admin =>
  admin.patch('/admin/community', {membershipPolicy: 'approval'});

export const updateUser = (admin, user, changes) =>
  admin.patch(`/admin/users/${user.id}`, changes);

/** Presses the button called `name` in the open dialog or sheet. */
export const pressDialogButton = (page, name) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true}).click();

export const filterByAction = async (page, topic, label) => {
  await page.getByRole('button', {name: /^Filter by action/}).click();
  await page.getByRole('radio', {name: topic}).click();
  await pressDialogButton(page, label);
};
