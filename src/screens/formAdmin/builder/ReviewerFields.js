import {useController} from 'react-hook-form';
import Field from '../../../components/inputs/Field';
import OptionGroup from '../../../components/inputs/OptionGroup';
import Notice from '../../../components/Notice';
import PeoplePicker from '../../../components/people/PeoplePicker';
import {useSession} from '../../../hooks/useSession';
import {getPersonName} from '../../../utils/people';

const LABEL = 'Who reviews this form';

const POLICY_OPTIONS = [
  {
    value: 'all_admins',
    label: 'All admins',
    description: 'Every admin can read and export the answers',
  },
  {
    value: 'chosen_admins',
    label: 'Only chosen admins',
    description: 'For health, money and other private matters',
  },
];

const POLICY_RULES = {required: 'Choose who reviews this form'};

const REVIEWERS_RULES = {
  validate: (reviewers, {reviewPolicy}) =>
    reviewPolicy !== 'chosen_admins' ||
    reviewers.length > 0 ||
    'Choose at least one reviewer',
};

const ReviewerFields = ({control, savedForm}) => {
  const {user} = useSession();
  const policy = useController({
    control,
    name: 'reviewPolicy',
    rules: POLICY_RULES,
  });
  const {field, fieldState} = useController({
    control,
    name: 'reviewers',
    rules: REVIEWERS_RULES,
  });
  const reviewers = field.value;
  const isRestricted = policy.field.value === 'chosen_admins';

  const handlePolicyChange = reviewPolicy => {
    policy.field.onChange(reviewPolicy);
    if (reviewPolicy === 'chosen_admins' && reviewers.length === 0) {
      field.onChange([
        {id: user.id, displayName: user.displayName, email: user.email},
      ]);
    }
  };

  if (savedForm && !savedForm.canChangeReviewers) {
    const names = savedForm.reviewers.map(getPersonName);
    return (
      <Field label={LABEL}>
        <Notice
          icon="shield-lock-outline"
          title={names.join(', ')}
          message="Only a reviewer can change this list."
        />
      </Field>
    );
  }
  return (
    <>
      <OptionGroup
        isRequired
        label={LABEL}
        options={POLICY_OPTIONS}
        value={policy.field.value}
        onChange={handlePolicyChange}
        error={policy.fieldState.error?.message}
      />
      {isRestricted && (
        <PeoplePicker
          label="Reviewers"
          role="admin"
          value={reviewers}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
      {isRestricted && !reviewers.some(reviewer => reviewer.id === user.id) && (
        <Notice
          tone="warning"
          message="You are not on this list, so you won’t see the submissions or be able to change the list."
        />
      )}
    </>
  );
};

export default ReviewerFields;
