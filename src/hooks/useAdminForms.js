import {useQuery} from '@tanstack/react-query';
import {
  createForm,
  getAdminForm,
  listAdminForms,
  updateForm,
} from '../api/adminForms';
import {useApiClient} from '../context/RuntimeContext';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

const AFFECTED_RESOURCES = [
  'adminForms',
  'adminSubmissions',
  'adminSummary',
  'forms',
];

/** @param {{query: string, open?: boolean, reviewedByMe?: boolean}} filter */
export const useAdminForms = (filter, options) =>
  usePagedQuery({
    queryKey: ['adminForms', 'list', filter],
    fetchPage: (client, cursor) => listAdminForms(client, {...filter, cursor}),
    ...options,
  });

export const useAdminForm = formId => {
  const client = useApiClient();
  return useQuery({
    queryKey: ['adminForms', 'detail', formId],
    queryFn: () => getAdminForm(client, formId),
    enabled: Boolean(formId),
    // The builder copies the form once, so it must not start from a cached version.
    gcTime: 0,
  });
};

const createOrUpdateForm = async (client, input) => {
  try {
    return await createForm(client, input);
  } catch (error) {
    // An earlier attempt succeeded, but its response was lost.
    if (error.code === 'form_exists') {
      return updateForm(client, input);
    }
    throw error;
  }
};

/** `input.id` is client-generated, so a retry never creates a second form. */
export const useCreateForm = () =>
  useApiMutation({
    mutationFn: createOrUpdateForm,
    invalidates: AFFECTED_RESOURCES,
  });

export const useUpdateForm = () =>
  useApiMutation({mutationFn: updateForm, invalidates: AFFECTED_RESOURCES});
