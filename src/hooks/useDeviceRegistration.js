import {useEffect, useState} from 'react';
import {useApiClient} from '../context/RuntimeContext';
import {useServices} from '../context/ServicesContext';
import {startDeviceRegistration} from '../notifications/deviceRegistration';
import {useNotificationTopics} from './useNotificationTopics';
import {useSession} from './useSession';

/** Registers this phone for the pushes of the current user or visitor. */
export const useDeviceRegistration = () => {
  const services = useServices();
  const client = useApiClient();
  const userId = useSession().user?.id ?? null;
  const {topics} = useNotificationTopics();
  const [registration, setRegistration] = useState(null);

  useEffect(() => {
    const started = startDeviceRegistration({services, client, userId});
    setRegistration(started);
    return started.stop;
  }, [services, client, userId]);

  useEffect(() => {
    registration?.setTopics(topics);
  }, [registration, topics]);
};
