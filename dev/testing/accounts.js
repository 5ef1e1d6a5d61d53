import uuid from 'react-native-uuid';

export const TEST_COMMUNITY = {
  name: 'Cedar River Health',
  timeZone: 'America/Vancouver',
  officePhone: '250-555-0142',
  membershipPolicy: 'open',
  isSetUp: true,
};

export const createTestUser = overrides => ({
  id: uuid.v4(),
  email: 'mary@example.org',
  displayName: 'Mary Joe',
  role: 'member',
  groupIds: [],
  groups: [],
  isApprovalPending: false,
  createdAt: '2027-01-04T17:00:00Z',
  ...overrides,
});
