import {useEffect, useEffectEvent} from 'react';
import {useForm} from 'react-hook-form';
import {auditTime, Observable} from 'rxjs';
import {validateFieldDefinition} from './fieldRules';
import {
  getRenamedOptions,
  convertToField,
  createQuestionValues,
} from './questionValues';

// Reporting every keystroke would render the whole question list behind the sheet.
const REPORT_INTERVAL_MS = 500;

const resolveQuestion = (values, {earlierFields}) => {
  const messages = Object.entries(
    validateFieldDefinition(convertToField(values), earlierFields),
  );
  const errors = Object.fromEntries(
    messages.map(([name, message]) => [name, {type: 'validate', message}]),
  );
  return {values, errors};
};

/**
 * Returns the form that edits `field`. While `isActive`, it reports changes to
 * `onChange(field, renamedOptions)`, so that the builder's local draft includes
 * a half-written question. `reportChanges` reports them at once.
 */
export const useQuestionForm = ({field, earlierFields, isActive, onChange}) => {
  const form = useForm({
    defaultValues: createQuestionValues(field),
    resolver: resolveQuestion,
    context: {earlierFields},
  });
  const {subscribe, getValues} = form;

  const reportChanges = () =>
    onChange(convertToField(getValues()), getRenamedOptions(getValues()));
  const reportLatestChanges = useEffectEvent(reportChanges);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const changes = new Observable(subscriber =>
      subscribe({formState: {values: true}, callback: () => subscriber.next()}),
    );
    const subscription = changes
      .pipe(auditTime(REPORT_INTERVAL_MS))
      .subscribe(() => reportLatestChanges());
    return () => subscription.unsubscribe();
  }, [isActive, subscribe]);

  return {form, reportChanges};
};
