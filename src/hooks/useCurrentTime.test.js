import {screen} from '@testing-library/react-native';
import {milliseconds} from 'date-fns/milliseconds';
import {createFakeServer} from '../../dev/testing/fakeServer';
import {advanceSeconds} from '../../dev/testing/interactions';
import {createFeedPage, createTestItem} from '../../dev/testing/items';
import {renderApp} from '../../dev/testing/render';

const CLOCK_OFFSET_MS = -milliseconds({days: 1});
const SECONDS_UNTIL_EXPIRY = 30;

describe('on a phone whose clock is a day fast', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    const serverTime = Date.now() + CLOCK_OFFSET_MS;
    const emergency = createTestItem({
      isEmergency: true,
      expiresAt: new Date(
        serverTime + SECONDS_UNTIL_EXPIRY * 1000,
      ).toISOString(),
    });
    const server = createFakeServer({
      'GET /feed': createFeedPage([], {pinnedItems: [emergency]}),
    });
    server.setClockOffset(CLOCK_OFFSET_MS);
    await renderApp({server});
    await screen.findByText(emergency.title);
  });

  test('an active emergency is pinned', () => {
    expect(screen.getByText(/^EMERGENCY/)).toBeOnTheScreen();
  });

  test('an emergency unpins at its expiry by the server’s clock', async () => {
    await advanceSeconds(SECONDS_UNTIL_EXPIRY + 1);

    expect(screen.queryByText(/^EMERGENCY/)).not.toBeOnTheScreen();
  });
});
