import createFakeServices from '../../dev/fakes/createFakeServices';
import createConnectivityService from './connectivity';

test('a listener receives the current state and then only changes', () => {
  const {services, controls} = createFakeServices();
  const listener = jest.fn();
  services.connectivity.subscribe(listener);

  controls.setOnline(false);
  controls.setOnline(false);
  controls.setOnline(true);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('an unknown connection state counts as online', () => {
  const {services, controls} = createFakeServices();
  const listener = jest.fn();
  controls.setOnline(null);

  services.connectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(true);
});

test('the reachability request to a third party is disabled', () => {
  const configure = jest.fn();

  createConnectivityService({configure});

  const [{reachabilityShouldRun}] = configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
