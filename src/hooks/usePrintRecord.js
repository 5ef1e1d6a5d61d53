import {getErrorMessage} from '../api/errorMessages';
import {getRecordHtml} from '../api/records';
import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import {useApiMutation} from './useApiMutation';

/**
 * Returns the mutation that opens the record `{type, id, name}` in the system
 * print dialog. It reports a failure in a toast.
 */
export const usePrintRecord = () => {
  const {printing} = useServices();
  const showToast = useToast();

  return useApiMutation({
    mutationFn: async (client, {name, ...record}) =>
      printing.printHtml({html: await getRecordHtml(client, record), name}),
    onError: error => showToast(getErrorMessage(error), {tone: 'danger'}),
  });
};
