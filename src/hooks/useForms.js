import {useQuery} from '@tanstack/react-query';
import {getForm, listForms} from '../api/forms';
import {fetchAllItems} from '../api/pagination';
import {useApiClient} from '../context/RuntimeContext';

/** Loads every open form with its fields, so that each can be filled in offline. */
export const useAvailableForms = () => {
  const client = useApiClient();

  return useQuery({
    queryKey: ['forms', 'available'],
    queryFn: () => fetchAllItems(cursor => listForms(client, cursor)),
    meta: {persist: true},
  });
};

/**
 * Returns the latest known version of a form. `isClosed` also holds when the
 * member has left its audience. `query` explains an undefined `form`.
 */
export const useCurrentForm = formId => {
  const client = useApiClient();
  const listQuery = useAvailableForms();
  const listedForm = listQuery.data?.find(({id}) => id === formId);
  const query = useQuery({
    queryKey: ['forms', 'detail', formId],
    queryFn: () => getForm(client, formId),
    enabled: !listedForm,
  });

  if (listedForm) {
    return {query, form: listedForm, isClosed: false};
  }
  const isUnlisted =
    !query.isFetching && listQuery.dataUpdatedAt > query.dataUpdatedAt;
  return {
    query,
    form: query.data,
    isClosed:
      isUnlisted || query.data?.open === false || query.error?.status === 404,
  };
};
