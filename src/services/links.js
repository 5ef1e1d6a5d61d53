import ServiceError from './ServiceError';

/** Incoming and outgoing URLs, over React Native's Linking. */
const createLinksService = linking => {
  const subscribe = listener => {
    const subscription = linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  };

  const openUrl = async url => {
    try {
      await linking.openURL(url);
    } catch (cause) {
      const [scheme] = url.split(':');
      throw new ServiceError(
        'url_not_supported',
        `no application handles URL scheme "${scheme}"`,
        {cause},
      );
    }
  };

  return {
    getInitialUrl: async () => (await linking.getInitialURL()) ?? null,
    subscribe,
    openUrl,
    openSettings: () => linking.openSettings(),
  };
};

export default createLinksService;
