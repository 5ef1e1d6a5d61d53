import {requireApproval, updateUser} from './people';

/** Creates groups, and accounts with every role and status. */
export const createSamplePeople = async ({server, admin}) => {
  const addGroup = (name, description) =>
    admin.post('/admin/groups', {name, description});
  const addUser = (displayName, email, groups, phone) =>
    admin.post('/admin/users', {
      displayName,
      email,
      phone,
      groupIds: groups.map(group => group.id),
    });

  await requireApproval(admin);
  const elders = await addGroup('Elders', 'Members who are 60 or older');
  const staff = await addGroup('Staff');
  const parents = await addGroup(
    'Parents and caregivers of children in Head Start',
  );
  const youth = await addGroup('ᐅᐢᑭᓃᑭᐊᐧᐠ Youth');
  const mary = await addUser(
    'Mary Joe',
    'mary@example.org',
    [elders, parents],
    '250-555-0142',
  );
  const longNamed = await addUser(
    'Marie-Thérèse Whitefeather-Charleyboy',
    'marie-therese.whitefeather-charleyboy@cedarriverhealth.example.org',
    [elders],
  );
  await addUser('ᒑᓂ ᒥᐢᑕᑎᒼ', 'johnny@example.org', [elders]);
  const rita = await server.signIn('rita@example.org', {
    displayName: 'Rita Sam',
  });
  await updateUser(admin, rita.user, {role: 'admin', groupIds: [staff.id]});
  const suspended = await addUser('Ben Paul', 'ben@example.org', [staff]);
  await updateUser(admin, suspended, {isSuspended: true});
  const pending = await server.signIn('agnes@example.org', {
    displayName: 'Agnes George',
  });
  await server.signIn('t.wilson@example.org');

  return {elders, youth, mary, longNamed, rita, suspended, pending};
};
