import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';

// An extension ("ext. 204") is not part of the number to dial.
const getDialString = phone =>
  phone.split(/[a-z#,;]/i)[0].replace(/[^\d+]/g, '');

/** Returns `callNumber(phone)`, which opens the dialler. */
export const usePhoneCall = () => {
  const {links} = useServices();
  const showToast = useToast();

  return async phone => {
    try {
      await links.openUrl(`tel:${getDialString(phone)}`);
    } catch {
      showToast(`This device can’t make calls. Dial ${phone} on a phone.`, {
        tone: 'warning',
      });
    }
  };
};
