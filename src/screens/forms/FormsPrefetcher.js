import {useAvailableForms} from '../../hooks/useForms';
import {useServerDrafts} from '../../hooks/useSubmissions';

/** Caches blank forms and drafts even if the Forms tab is first opened offline. */
const FormsPrefetcher = () => {
  useAvailableForms();
  useServerDrafts();

  return null;
};

export default FormsPrefetcher;
