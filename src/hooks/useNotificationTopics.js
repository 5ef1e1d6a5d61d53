import {useMemo} from 'react';
import {CATEGORIES} from '../utils/categories';
import {usePersistedValue} from './usePersistedValue';

const ALL_TOPICS = CATEGORIES.map(category => category.value);
const NO_CHOICES = {};

/** The categories that are pushed to this phone. Each is on until switched off. */
export const useNotificationTopics = () => {
  const [choices, setChoices] = usePersistedValue('topicChoices', NO_CHOICES);
  const topics = useMemo(
    () => ALL_TOPICS.filter(topic => choices[topic] ?? true),
    [choices],
  );

  const setTopicEnabled = (topic, isEnabled) =>
    setChoices(previousChoices => ({...previousChoices, [topic]: isEnabled}));

  return {topics, setTopicEnabled};
};
