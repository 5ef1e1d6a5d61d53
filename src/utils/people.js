/** Returns the display name, or the email address of someone who has not entered one. */
export const getPersonName = ({displayName, email}) => displayName || email;
