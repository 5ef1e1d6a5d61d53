import uuid from 'react-native-uuid';
import {
  persistedValueSet,
  selectPersistedValue,
} from '../store/persistedValuesSlice';

const VALUE_NAME = 'draftDeviceId';

/** Returns the random id by which the server tells this phone's saves from another's. */
export const getOrCreateDeviceId = store => {
  const storedId = selectPersistedValue(store.getState(), VALUE_NAME);
  if (storedId) {
    return storedId;
  }
  const deviceId = uuid.v4();
  store.dispatch(persistedValueSet({name: VALUE_NAME, value: deviceId}));
  return deviceId;
};
