import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';

/** Returns `openUrl(url)`, which opens another app or reports that it cannot. */
export const useOpenUrl = () => {
  const {links} = useServices();
  const showToast = useToast();

  return url =>
    links
      .openUrl(url)
      .catch(() =>
        showToast('This phone can’t open that link.', {tone: 'danger'}),
      );
};
