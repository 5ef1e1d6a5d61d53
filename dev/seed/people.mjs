const GROUPS = {
  elders: {name: 'Elders', description: 'Members aged 60 and over'},
  youth: {name: 'Youth', description: 'Members aged 13 to 29'},
  parents: {name: 'Parents', description: 'Families with children at school'},
  staff: {name: 'Staff', description: 'Band office and health centre'},
  offReserve: {name: 'Living away', description: 'Members who live elsewhere'},
};

// Each key is the local part of the person's address. The first becomes admin.
const PEOPLE = {
  admin: {displayName: 'Dana Williams', groupKeys: ['staff'], role: 'admin'},
  clerk: {displayName: 'Renée Paul', groupKeys: ['staff'], role: 'admin'},
  elder: {displayName: 'Mary Joe', groupKeys: ['elders']},
  youth: {displayName: 'Tyler Sam', groupKeys: ['youth']},
  alfred: {displayName: 'Alfred Charlie', groupKeys: ['elders']},
  agnes: {displayName: 'Agnes Pierre', groupKeys: ['elders']},
  leona: {displayName: 'Leona George', groupKeys: ['parents', 'staff']},
  marcus: {displayName: 'Marcus Thomas', groupKeys: ['parents']},
  jade: {displayName: 'Jade Alexis', groupKeys: ['youth', 'offReserve']},
};

const COMMUNITY = {
  name: 'Cedar River Health',
  timeZone: 'America/Vancouver',
  officePhone: '250-555-0100',
  membershipPolicy: 'approval',
};

export const seedPeople = async server => {
  const accounts = {};
  for (const [index, key] of Object.keys(PEOPLE).entries()) {
    accounts[key] = await server.signIn(`${key}@example.org`, {
      displayName: PEOPLE[key].displayName,
      phone: `250-555-011${index}`,
    });
  }
  const {admin} = accounts;
  await admin.patch('/admin/community', COMMUNITY);

  const groups = {};
  for (const [key, group] of Object.entries(GROUPS)) {
    groups[key] = await admin.post('/admin/groups', group);
  }
  for (const [key, {groupKeys, role}] of Object.entries(PEOPLE)) {
    await admin.patch(`/admin/users/${accounts[key].user.id}`, {
      role,
      groupIds: groupKeys.map(groupKey => groups[groupKey].id),
    });
  }

  // This account stays in the list of people waiting for approval.
  await server.signIn('noah@example.org', {displayName: 'Noah Baptiste'});
  return {accounts, groups};
};
