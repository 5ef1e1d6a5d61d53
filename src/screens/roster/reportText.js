import {joinDetails} from '../../utils/text';

const SKIP_REASON_FORMATTERS = {
  missing_email: () => 'No email address.',
  invalid_email: ({value}) =>
    `“${value}” isn’t a single, complete email address.`,
  shared_email: ({value, otherRowNumber}) =>
    `${value} is also on row ${otherRowNumber}. Keep it on one row only.`,
  duplicate_row: ({otherRowNumber}) =>
    `Same person as row ${otherRowNumber}. They get the groups from both rows.`,
  invalid_phone: ({value}) =>
    `“${value}” isn’t a phone number. Correct it, or leave it empty.`,
  name_too_long: () => 'The name is longer than 100 characters.',
  group_name_too_long: ({value}) =>
    `The group name “${value}” is longer than 60 characters.`,
  extra_cells: ({value}) =>
    `“${value}” has no heading above it. Look for a stray comma in this row.`,
};

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

export const countChanges = report => report.createdCount + report.updatedCount;

/** Each `describe` function returns the title and subtitle of one report row. */
export const describeCreation = ({email, newName, newPhone, addedGroups}) => ({
  title: newName ?? 'No name',
  subtitle: joinLines(email, joinDetails(newPhone, addedGroups.join(', '))),
});

export const describeUpdate = change => ({
  title: change.currentName ?? change.email,
  subtitle: joinLines(
    change.newName && `New name: ${change.newName}`,
    change.newPhone && `New phone: ${change.newPhone}`,
    change.addedGroups.length > 0 && `Joins ${change.addedGroups.join(', ')}`,
    change.isNewlyApproved && 'Approved as a member',
  ),
});

export const describeSkippedRow = row => ({
  title: row.displayName ?? 'No name',
  subtitle: SKIP_REASON_FORMATTERS[row.reason]?.(row),
});
