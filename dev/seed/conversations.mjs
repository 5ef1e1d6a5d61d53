export const seedTickets = async ({accounts: {admin, elder, alfred}}) => {
  const ticket = await elder.post('/tickets', {
    subject: 'Printing a document',
    text: 'How do I print the meeting minutes?',
  });
  await admin.post(`/tickets/${ticket.id}/messages`, {
    text: 'Open the minutes and tap Print. We can also print them for you at the front desk.',
  });
  await alfred.post('/tickets', {
    subject: 'The words are too small',
    text: 'Can the writing be made bigger?',
  });
};

export const seedAdminThreads = ({accounts: {admin, clerk}}) =>
  clerk.post('/admin/threads', {
    subject: 'Second van for the gathering',
    memberAdminIds: [admin.user.id],
    text: 'Eleven Elders asked for a ride. May I rent a second van for $180?',
    approval: 'requested',
  });
