import {getFieldErrorMessage} from '../api/errorMessages';

/**
 * Sets the server's `error.fieldErrors` on the fields of the same name, and
 * focuses the first.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 * @returns {boolean} False if no field matched, in which case the caller
 *   shows `getErrorMessage(error)`.
 */
export const applyFieldErrors = (error, form) => {
  const matchingErrors = (error.fieldErrors ?? []).filter(
    ({field}) => form.getValues(field) !== undefined,
  );
  matchingErrors.forEach((fieldError, index) =>
    form.setError(
      fieldError.field,
      {type: 'server', message: getFieldErrorMessage(fieldError)},
      {shouldFocus: index === 0},
    ),
  );
  return matchingErrors.length > 0;
};
