import {useActionAfterClose} from '../../hooks/useActionAfterClose';
import ListRow from '../lists/ListRow';
import ListSection from '../lists/ListSection';
import Sheet from './Sheet';

/** A menu. The chosen action's onPress runs after the sheet has closed. */
const ActionSheet = ({isVisible, title, actions, onClose}) => {
  const {closeWithAction, runPendingAction} = useActionAfterClose(onClose);

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onClosed={runPendingAction}>
      <ListSection>
        {actions.map(action => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            accessibilityHint={action.description}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.tone}
            hasChevron={false}
            onPress={() => closeWithAction(action.onPress)}
          />
        ))}
      </ListSection>
    </Sheet>
  );
};

export default ActionSheet;
