import {useState} from 'react';
import Button from '../../components/Button';
import ActionSheet from '../../components/modals/ActionSheet';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useCalendarEvent} from '../../hooks/useCalendarEvent';

/** Adds the item's event to the calendar, or offers an .ics file instead. */
const AddToCalendarButton = ({item}) => {
  const {links} = useServices();
  const showToast = useToast();
  const {saveToCalendar, shareCalendarFile} = useCalendarEvent(item);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  const handleAddPress = async () => {
    try {
      const {isUpdate} = await saveToCalendar();
      showToast(
        isUpdate ? 'Updated in your calendar' : 'Added to your calendar',
      );
    } catch (error) {
      setIsDenied(error.code === 'permission_denied');
      setIsSheetVisible(true);
    }
  };

  const handleSharePress = async () => {
    try {
      await shareCalendarFile();
    } catch {
      showToast('We couldn’t share this event. Try again.', {tone: 'danger'});
    }
  };

  const settingsAction = {
    label: 'Open settings',
    description: 'Turn on Calendar for Riverpost, then add the event again.',
    icon: 'cog-outline',
    onPress: links.openSettings,
  };
  const shareAction = {
    label: 'Share calendar file',
    description: 'Send the event to your calendar app or your email.',
    icon: 'calendar-export',
    tone: 'purple',
    onPress: handleSharePress,
  };

  return (
    <>
      <Button
        label="Add to calendar"
        icon="calendar-plus"
        onPress={handleAddPress}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={
          isDenied
            ? 'Allow calendar access in settings'
            : 'We couldn’t add this to your calendar'
        }
        actions={isDenied ? [settingsAction, shareAction] : [shareAction]}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default AddToCalendarButton;
