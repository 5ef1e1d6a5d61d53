export default {
  roster_empty:
    'There are no people in this file. Add one row for each person, below the headings.',
  roster_encrypted_workbook:
    'This workbook has a password. Save a copy without one, and choose the copy.',
  roster_invalid_quote:
    'A quotation mark (") is out of place or never closed. Remove it, and choose the file again.',
  roster_invalid_workbook:
    'This file is damaged, or it isn’t an Excel workbook. Open it and save it as “Excel Workbook (.xlsx)”.',
  roster_legacy_workbook:
    'This is an older kind of Excel file (.xls). Open it and save it as “Excel Workbook (.xlsx)”.',
  roster_missing_header:
    'We couldn’t find the Email column. Add a row at the top with the headings Email, Name, Phone and Groups.',
  roster_multiple_sheets:
    'More than one sheet in this workbook has an Email column. Put everyone on one sheet, or save each sheet as its own file.',
  roster_too_many_groups:
    'This would create more than 200 groups. Check that the Groups column holds only group names.',
  roster_too_many_rows:
    'This file has more than 50,000 rows. Split it into smaller files.',
  roster_unsupported_encoding:
    'This file was saved in a way that would scramble accents and syllabics. Open it and save it as “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
  roster_unsupported_type:
    'This isn’t a spreadsheet. Choose an Excel workbook (.xlsx) or a CSV file.',
  roster_workbook_too_large:
    'This workbook is too large to open. Copy only the Email, Name, Phone and Groups columns into a new one.',
};
