import {StyleSheet, Text} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import {useOpenUrl} from '../hooks/useOpenUrl';
import {isAllowedLink} from '../utils/markdown';

/** An inline link that inherits its font. A URL that is not allowed stays text. */
const MarkdownLink = ({url, children}) => {
  const styles = useStyles(createStyles);
  const openUrl = useOpenUrl();

  if (!isAllowedLink(url)) {
    return children;
  }
  return (
    <Text role="link" onPress={() => openUrl(url)} style={styles.link}>
      {children}
    </Text>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    link: {color: theme.colors.link, textDecorationLine: 'underline'},
  });

export default MarkdownLink;
