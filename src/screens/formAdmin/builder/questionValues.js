import uuid from 'react-native-uuid';
import {hasMaxLength, hasOptions} from './fieldTypes';

export const BLANK_OPTION = {label: '', previousLabel: null};

const normalizeText = text => text.trim().normalize('NFC');

// Anything but digits becomes 0, which validateFieldDefinition refuses and, unlike NaN, JSON can store.
const parseMaxLength = text => (/^\d{1,9}$/.test(text) ? Number(text) : 0);

/** The key is random, so a new question never inherits the answers to a removed one. */
export const createBlankField = () => ({
  key: `field_${uuid.v4().slice(0, 8)}`,
  label: '',
  type: 'text',
  required: false,
});

/** Returns the values with which the question sheet edits `field`. */
export const createQuestionValues = field => ({
  ...field,
  helpText: field.helpText ?? '',
  options: field.options?.length
    ? field.options.map(label => ({label, previousLabel: label}))
    : [{...BLANK_OPTION}, {...BLANK_OPTION}],
  maxLength: String(field.maxLength ?? ''),
  showIf: field.showIf ?? null,
});

/** The inverse of createQuestionValues. It omits blank options, and properties of other types. */
export const convertToField = values => {
  const options = values.options
    .map(({label}) => normalizeText(label))
    .filter(Boolean);
  const maxLength = values.maxLength.trim();
  return {
    key: values.key,
    label: normalizeText(values.label),
    type: values.type,
    required: values.required,
    helpText: normalizeText(values.helpText) || undefined,
    options: hasOptions(values.type) ? options : undefined,
    maxLength:
      hasMaxLength(values.type) && maxLength
        ? parseMaxLength(maxLength)
        : undefined,
    showIf: values.showIf ?? undefined,
  };
};

export const getRenamedOptions = values =>
  new Map(
    values.options
      .filter(({previousLabel}) => previousLabel !== null)
      .map(({label, previousLabel}) => [previousLabel, normalizeText(label)]),
  );

export const isBlankField = field =>
  !field.label && !field.helpText && !field.options?.length;
