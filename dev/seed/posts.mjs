import {getDateInDays, getTimeInHours, getTimeOnDay} from './dates.mjs';
import {createPdfFile, createPhotoFile} from './sampleFiles.js';

const uploadPhoto = async (admin, palette) =>
  (await admin.upload(await createPhotoFile({palette}))).path;

const uploadPdf = async (admin, content) =>
  (await admin.upload(await createPdfFile(content))).id;

const createPublicPosts = async admin => [
  {
    category: 'press',
    title: 'Cedar River signs a salmon habitat agreement',
    body: 'The five-year agreement restores two spawning channels and funds four guardian positions.\n\n> “Our grandchildren will fish where our grandparents did.”',
    imagePaths: [await uploadPhoto(admin, 'autumn')],
    publishAt: getTimeOnDay(-9, 10),
  },
  {
    category: 'news',
    title: 'New clinic hours',
    body: 'Open until 7 p.m. on Tuesdays.\n\n- **Monday to Friday:** from 8:30 a.m.\n- **Lab work:** Wednesday mornings\n\nTo book, call [250-555-0100](tel:2505550100).',
    publishAt: getTimeOnDay(-2, 9),
  },
  {
    category: 'job',
    title: 'Community health nurse',
    body: 'Full time at the health centre, with housing.\n\n## You have\n\n- A current RN registration\n- A driver’s licence\n\nSend your résumé to [jobs@example.org](mailto:jobs@example.org).',
    jobClosesAt: getDateInDays(21),
    publishAt: getTimeOnDay(-1, 14),
    notify: true,
  },
  {
    category: 'event',
    title: 'Winter wellness gathering',
    body: 'Join us for lunch, a flu clinic and a walk by the river. **Rides are free for Elders.** Call the health centre to book a seat.',
    imagePaths: [
      await uploadPhoto(admin, 'dawn'),
      await uploadPhoto(admin, 'winter'),
    ],
    attachmentIds: [await uploadPdf(admin)],
    eventStart: getTimeOnDay(15, 11),
    eventEnd: getTimeOnDay(15, 15),
    eventLocation: 'Community hall',
    publishAt: getTimeInHours(-2),
    notify: true,
  },
];

const createMemberPosts = async admin => [
  {
    category: 'document',
    title: 'Minutes of the last band meeting',
    body: 'Housing, the water plant and next year’s budget.',
    attachmentIds: [
      await uploadPdf(admin, {
        name: 'Band meeting minutes.pdf',
        title: 'Band meeting minutes',
        paragraphs: [
          'Six new homes on Cedar Loop will be ready this year.',
          'Council approved new filters for the water plant.',
        ],
        pageCount: 3,
      }),
    ],
    publishAt: getTimeOnDay(-7, 16),
  },
  {
    category: 'event',
    title: 'General band meeting',
    body: 'Supper is at 5. Child care is provided.',
    eventStart: getTimeOnDay(20, 18),
    eventLocation: 'School gym',
    status: 'scheduled',
    publishAt: getTimeOnDay(3, 9),
    notify: true,
  },
  {
    category: 'news',
    title: 'Garbage pick-up moves to Thursdays',
    body: 'Please have your bins at the road by 8 a.m.',
    status: 'draft',
  },
];

const createGroupPosts = async (admin, groups, forms) => [
  {
    category: 'event',
    title: 'Youth night sky camp',
    body: 'Star stories, a fire and hot chocolate. Dress warmly.',
    imagePaths: [await uploadPhoto(admin, 'night')],
    eventStart: getTimeOnDay(8, 19),
    eventEnd: getTimeOnDay(8, 22),
    eventLocation: 'Fish camp',
    groupIds: [groups.youth.id, groups.parents.id],
    publishAt: getTimeOnDay(-4, 15),
  },
  {
    category: 'form',
    title: 'Free firewood for Elders',
    body: 'The wood crew delivers every Monday. Tell us where to bring it.',
    formId: forms.firewood.id,
    groupIds: [groups.elders.id],
    publishAt: getTimeOnDay(-3, 11),
  },
];

export const seedPosts = async ({accounts: {admin}, groups, forms}) => {
  const postsByAudience = {
    groups: await createGroupPosts(admin, groups, forms),
    members: await createMemberPosts(admin),
    public: await createPublicPosts(admin),
  };
  for (const [audience, posts] of Object.entries(postsByAudience)) {
    for (const post of posts) {
      await admin.post('/admin/items', {
        status: 'published',
        audience,
        ...post,
      });
    }
  }
};
