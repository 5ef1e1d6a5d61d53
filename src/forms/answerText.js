import {formatLongDate} from '../utils/dates';

/** Returns an answer of FormValues as one piece of text. */
export const formatAnswer = (field, answer) => {
  switch (field.type) {
    case 'checkbox':
      return answer ? 'Yes' : 'No';
    case 'date':
      return formatLongDate(answer);
    case 'multichoice':
      return answer.join(', ');
    case 'file':
      return answer.localFile?.name ?? answer.serverFile.fileName;
    case 'signature':
      return 'Signed';
    default:
      return answer;
  }
};
