import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CountTiles from '../../components/CountTiles';
import ListRow from '../../components/lists/ListRow';
import ListSection from '../../components/lists/ListSection';
import Notice from '../../components/Notice';
import {useStyles} from '../../context/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {formatPeopleCount} from '../../utils/people';
import {formatCount, formatNumber} from '../../utils/text';
import {countChanges} from './reportText';

const getHeading = (report, isImported) => {
  const changeCount = countChanges(report);
  const people = formatPeopleCount(changeCount);
  if (isImported) {
    return `${people} imported`;
  }
  return changeCount > 0 ? `${people} to import` : 'Nothing to import';
};

const formatNewGroup = ({name, memberCount}) =>
  `${name}\u00A0(${formatNumber(memberCount)})`;

const renderIgnoredNames = (title, names) =>
  names.length > 0 && (
    <ListRow
      icon="eye-off-outline"
      tone="neutral"
      title={title}
      subtitle={names.join(', ')}
    />
  );

const ReportSummary = ({report, sections, isImported}) => {
  const styles = useStyles(createStyles);
  const {unchangedCount, newGroups} = report;
  const heading = getHeading(report, isImported);
  useAnnouncement(heading);

  return (
    <>
      <Card style={styles.card}>
        <AppText role="heading" aria-level={2} variant="pageTitle">
          {heading}
        </AppText>
        <CountTiles tiles={sections} />
        {unchangedCount > 0 && (
          <AppText variant="secondary">
            {formatCount(unchangedCount, 'person is', 'people are')} already up
            to date.
          </AppText>
        )}
      </Card>
      {isImported && (
        <Notice
          tone="success"
          title="They can sign in now"
          message="No invitation was sent. Let them know to open Riverpost and enter their email address."
        />
      )}
      <ListSection>
        {newGroups.length > 0 && (
          <ListRow
            icon="account-multiple-plus-outline"
            tone="purple"
            title={formatCount(newGroups.length, 'new group')}
            subtitle={newGroups.map(formatNewGroup).join(', ')}
          />
        )}
        {renderIgnoredNames('Columns left out', report.ignoredColumns)}
        {renderIgnoredNames('Sheets left out', report.ignoredSheets)}
      </ListSection>
    </>
  );
};

const createStyles = theme =>
  StyleSheet.create({card: {gap: theme.spacing.md}});

export default ReportSummary;
