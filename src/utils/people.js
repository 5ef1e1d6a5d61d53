import {formatCount} from './text';

/** Returns the display name, or the email address of someone who has not entered one. */
export const getPersonName = ({displayName, email}) => displayName || email;

/** "1 person", "58 people" */
export const formatPeopleCount = count =>
  formatCount(count, 'person', 'people');
