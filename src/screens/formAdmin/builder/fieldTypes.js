export const FIELD_TYPES = [
  {value: 'text', label: 'Short text', icon: 'text-short'},
  {value: 'longtext', label: 'Long text', icon: 'text-long'},
  {value: 'number', label: 'Number', icon: 'numeric'},
  {value: 'date', label: 'Date', icon: 'calendar'},
  {value: 'choice', label: 'Choose one', icon: 'radiobox-marked'},
  {value: 'multichoice', label: 'Choose several', icon: 'format-list-checks'},
  {value: 'checkbox', label: 'Checkbox', icon: 'checkbox-marked-outline'},
  {value: 'file', label: 'Photo or file', icon: 'paperclip'},
  {value: 'signature', label: 'Signature', icon: 'draw'},
];

export const getFieldType = type =>
  FIELD_TYPES.find(({value}) => value === type);

export const hasOptions = type => type === 'choice' || type === 'multichoice';

export const hasMaxLength = type => type === 'text' || type === 'longtext';
