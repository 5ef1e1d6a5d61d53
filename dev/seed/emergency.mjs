import {getTimeOnDay} from './dates.mjs';

export const seedEmergency = async ({accounts}) => {
  const {admin, alfred, leona, marcus} = accounts;
  const alert = await admin.post('/admin/items', {
    category: 'news',
    title: 'Boil water advisory',
    body: '**Boil tap water for one minute** before you drink it, cook with it or brush your teeth.\n\nA pump at the water plant has failed. Tell us below if you need bottled water brought to you.',
    audience: 'public',
    status: 'published',
    isEmergency: true,
    expiresAt: getTimeOnDay(3, 18),
    checkInRequested: true,
    notify: true,
  });
  await admin.post(`/admin/emergencies/${alert.id}/updates`, {
    kind: 'update',
    text: 'Bottled water is at the community hall until 8 p.m.',
    notify: false,
  });

  const checkInPath = `/items/${alert.id}/check-in`;
  await leona.put(checkInPath, {status: 'safe'});
  await marcus.put(checkInPath, {status: 'safe'});
  await alfred.put(checkInPath, {
    status: 'need_help',
    note: 'No ride to the hall. I use a walker.',
  });
};
