import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';

const BUTTON_PROPS = {
  declined: {label: 'Decline', variant: 'danger'},
  approved: {label: 'Approve', variant: 'primary'},
};

/** Shows the button of `onlyApproval`, or both. onPress receives the chosen approval. */
const DecisionButtons = ({onlyApproval, pendingApproval, onPress}) => (
  <ButtonRow>
    {(onlyApproval ? [onlyApproval] : Object.keys(BUTTON_PROPS)).map(
      approval => (
        <Button
          key={approval}
          {...BUTTON_PROPS[approval]}
          isLoading={pendingApproval === approval}
          disabled={Boolean(pendingApproval) && pendingApproval !== approval}
          onPress={() => onPress(approval)}
        />
      ),
    )}
  </ButtonRow>
);

export default DecisionButtons;
