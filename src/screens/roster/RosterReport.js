import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import GroupedRow from '../../components/lists/GroupedRow';
import ListRow from '../../components/lists/ListRow';
import {useStyles} from '../../context/ThemeContext';
import {getScrollContentStyle} from '../../theme/commonStyles';
import {formatNumber} from '../../utils/text';
import ReportSummary from './ReportSummary';
import {
  describeCreation,
  describeSkippedRow,
  describeUpdate,
} from './reportText';

const listSections = report => [
  {
    value: 'created',
    label: 'New',
    tone: 'success',
    count: report.createdCount,
    describeRow: describeCreation,
    emptyText: 'Nobody in this file is new.',
  },
  {
    value: 'updated',
    label: 'Updated',
    tone: 'info',
    count: report.updatedCount,
    describeRow: describeUpdate,
    emptyText: 'No existing account changes.',
  },
  {
    value: 'skipped',
    label: 'Skipped',
    tone: 'warning',
    count: report.skippedCount,
    describeRow: describeSkippedRow,
    emptyText: 'Every row could be read.',
  },
];

const getRowKey = row => String(row.rowNumber);

const getFooterText = ({count, emptyText}, listedCount) => {
  if (count > listedCount) {
    return `Showing the first ${listedCount} of ${formatNumber(count)}.`;
  }
  return count === 0 ? emptyText : null;
};

/** The preview of an import or, if isImported, its result. */
const RosterReport = ({report, header, isImported = false}) => {
  const styles = useStyles(createStyles);
  const sections = listSections(report);
  // Skipped rows need the most attention, and then changes to existing accounts.
  const initialSection =
    sections.findLast(({count}) => count > 0) ?? sections[0];
  const [sectionValue, setSectionValue] = useState(initialSection.value);
  const section = sections.find(({value}) => value === sectionValue);
  const rows = report[sectionValue];
  const footerText = getFooterText(section, rows.length);

  const renderRow = ({item, index}) => (
    <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
      <ListRow
        {...section.describeRow(item)}
        trailing={<Badge label={`Row ${item.rowNumber}`} tone={section.tone} />}
      />
    </GroupedRow>
  );

  return (
    <FlatList
      tabIndex={0}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ReportSummary
            report={report}
            sections={sections}
            isImported={isImported}
          />
          <SegmentedControl
            label="Rows"
            options={sections}
            value={sectionValue}
            onChange={setSectionValue}
          />
        </View>
      }
      ListFooterComponent={
        footerText && (
          <AppText variant="secondary" align="center" style={styles.footer}>
            {footerText}
          </AppText>
        )
      }
      contentContainerStyle={styles.content}
    />
  );
};

const createStyles = theme =>
  StyleSheet.create({
    content: getScrollContentStyle(theme, 0),
    header: {gap: theme.spacing.md, marginBottom: theme.spacing.md},
    footer: {padding: theme.spacing.md},
  });

export default RosterReport;
