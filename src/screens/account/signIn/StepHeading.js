import AppText from '../../../components/AppText';
import {useAnnouncement} from '../../../hooks/useAnnouncement';

const StepHeading = ({title, children}) => {
  // Steps replace each other within one screen, which screen readers miss.
  useAnnouncement(title);

  return (
    <>
      <AppText role="heading" variant="pageTitle">
        {title}
      </AppText>
      <AppText variant="secondary">{children}</AppText>
    </>
  );
};

export default StepHeading;
