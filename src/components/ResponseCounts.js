import {useTheme} from '../context/ThemeContext';
import {formatNumber} from '../utils/text';
import AppText from './AppText';
import Card from './Card';
import CountTiles from './CountTiles';
import ProgressBar from './ProgressBar';

/** "14 of 20 answered" */
export const formatAnsweredCount = (answeredCount, totalCount) =>
  `${formatNumber(answeredCount)} of ${formatNumber(totalCount)} answered`;

/** tiles are [{label, count, tone}], and children appear below them. */
const ResponseCounts = ({answeredCount, totalCount, tiles, children}) => {
  const {spacing} = useTheme();

  return (
    <Card style={{gap: spacing.md}}>
      <AppText role="heading" aria-level={2} variant="pageTitle">
        {formatAnsweredCount(answeredCount, totalCount)}
      </AppText>
      <ProgressBar label="Answered" progress={answeredCount / totalCount} />
      <CountTiles tiles={tiles} />
      {children}
    </Card>
  );
};

export default ResponseCounts;
