import ActionRow from './ActionRow';
import ConfirmedAction from './ConfirmedAction';

/** A ConfirmedAction that an ActionRow with the props in `row` triggers. */
const ConfirmedRow = ({row, ...actionProps}) => (
  <ConfirmedAction
    {...actionProps}
    renderTrigger={triggerProps => <ActionRow {...row} {...triggerProps} />}
  />
);

export default ConfirmedRow;
