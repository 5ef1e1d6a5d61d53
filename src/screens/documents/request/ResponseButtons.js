import {useState} from 'react';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ActionSheet from '../../../components/modals/ActionSheet';
import {useTheme} from '../../../context/ThemeContext';
import {BADGES_BY_STATE} from '../requestStatus';

const LABELS_BY_STATE = {
  authorized: 'Authorize',
  corrected: 'Submit correction',
  rejected: 'Reject',
};

const ResponseMenu = ({onSelect}) => {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <Button label="Give your answer" onPress={() => setIsVisible(true)} />
      <ActionSheet
        isVisible={isVisible}
        title="Your answer"
        actions={Object.entries(LABELS_BY_STATE).map(([state, label]) => ({
          ...BADGES_BY_STATE[state],
          label,
          onPress: () => onSelect(state),
        }))}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
};

/** Calls onSelect with the state of the chosen response. */
const ResponseButtons = ({onSelect}) => {
  const {isLargeText} = useTheme();

  const getButtonProps = state => ({
    label: LABELS_BY_STATE[state],
    onPress: () => onSelect(state),
  });

  // Three stacked buttons would leave too little room to read the document.
  return isLargeText ? (
    <ResponseMenu onSelect={onSelect} />
  ) : (
    <>
      <Button icon="draw" {...getButtonProps('authorized')} />
      <ButtonRow>
        <Button variant="secondary" {...getButtonProps('corrected')} />
        <Button variant="danger" {...getButtonProps('rejected')} />
      </ButtonRow>
    </>
  );
};

export default ResponseButtons;
