import {useQuery} from '@tanstack/react-query';
import {getFormAvailability} from '../api/forms';
import {useApiClient} from '../context/RuntimeContext';

export const useFormAvailability = formId => {
  const client = useApiClient();
  return useQuery({
    queryKey: ['forms', 'availability', formId],
    queryFn: () => getFormAvailability(client, formId),
    meta: {persist: true},
  });
};
