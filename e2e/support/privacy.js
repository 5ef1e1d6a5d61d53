export const getDeletionRoute = account =>
  `/admin/users/${account.user.id}/deletion`;

export const openDeletionDialog = page =>
  page.getByRole('button', {name: 'Delete account', exact: true}).click();

export const confirmDeletion = page =>
  page.getByRole('button', {name: 'Delete for good'}).click();

/** Deletes the account of the open Delete account screen. */
export const deleteAccount = async page => {
  await openDeletionDialog(page);
  await confirmDeletion(page);
  await page.getByText('Account deleted').waitFor();
};
