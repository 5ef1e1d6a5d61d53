import {seedAdminThreads, seedTickets} from './conversations.mjs';
import {seedDocuments} from './documents.mjs';
import {seedEmergency} from './emergency.mjs';
import {seedForms} from './forms.mjs';
import {seedPeople} from './people.mjs';
import {seedPosts} from './posts.mjs';
import {seedSubmissions} from './submissions.mjs';

/**
 * Creates the fictional Cedar River community through the API of an empty
 * dev server. `server` is a result of createDevServerClient.
 */
export const seedCommunity = async server => {
  const people = await seedPeople(server);
  const community = {...people, forms: await seedForms(people)};

  await seedTickets(community);
  await seedAdminThreads(community);
  await seedPosts(community);
  await seedDocuments(community);
  await seedSubmissions(community);
  await seedEmergency(community);
  return community;
};
