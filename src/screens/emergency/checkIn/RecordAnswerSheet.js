import {useImperativeHandle, useState} from 'react';
import AppText from '../../../components/AppText';
import Sheet from '../../../components/modals/Sheet';
import {useRecordCheckIn} from '../../../hooks/useEmergencies';
import {useSheetForm} from '../../../hooks/useSheetForm';
import {getPersonName} from '../../../utils/people';
import {joinDetails} from '../../../utils/text';
import AnswerFields, {createAnswerValues} from '../AnswerFields';
import {CHECK_IN_STATUSES} from '../checkInStatuses';

const STATUS_OPTIONS = ['safe', 'need_help'].map(value => ({
  value,
  label: CHECK_IN_STATUSES[value].label,
}));

/** Call `ref.current.open(respondent)` to show it. */
const RecordAnswerSheet = ({itemId, ref}) => {
  const recordCheckIn = useRecordCheckIn();
  const [respondent, setRespondent] = useState({});
  const {form, sheetProps, openSheet} = useSheetForm({
    // A new userId resets the form, so a note never carries over to another person.
    values: {userId: respondent.id, ...createAnswerValues(respondent.checkIn)},
    onSave: answer => recordCheckIn.mutateAsync({itemId, ...answer}),
    saveLabel: 'Record answer',
    successMessage: 'Answer recorded',
  });

  useImperativeHandle(ref, () => ({
    open: nextRespondent => {
      setRespondent(nextRespondent);
      openSheet();
    },
  }));

  return (
    <Sheet title={getPersonName(respondent)} {...sheetProps}>
      <AppText variant="secondary" selectable>
        {joinDetails(respondent.phone, respondent.email)}
      </AppText>
      <AnswerFields
        form={form}
        checkIn={respondent.checkIn}
        statusLabel="What did they tell you?"
        statusOptions={STATUS_OPTIONS}
        noteHelp="Admins and this person see it."
      />
    </Sheet>
  );
};

export default RecordAnswerSheet;
