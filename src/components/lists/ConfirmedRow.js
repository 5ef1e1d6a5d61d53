import ConfirmedAction from '../modals/ConfirmedAction';
import ActionRow from './ActionRow';

/** A ConfirmedAction that an ActionRow with the props in `row` triggers. */
const ConfirmedRow = ({row, ...actionProps}) => (
  <ConfirmedAction
    {...actionProps}
    renderTrigger={triggerProps => <ActionRow {...row} {...triggerProps} />}
  />
);

export default ConfirmedRow;
