import {StyleSheet, Text} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {useStyles} from '../context/ThemeContext';
import {useToast} from '../context/ToastContext';
import {isAllowedLink} from '../utils/markdown';

/** An inline link that inherits its font. A URL that is not allowed stays text. */
const MarkdownLink = ({url, children}) => {
  const styles = useStyles(createStyles);
  const {links} = useServices();
  const showToast = useToast();

  const handlePress = () =>
    links
      .openUrl(url)
      .catch(() =>
        showToast('This phone can’t open that link.', {tone: 'danger'}),
      );

  if (!isAllowedLink(url)) {
    return children;
  }
  return (
    <Text role="link" onPress={handlePress} style={styles.link}>
      {children}
    </Text>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    link: {color: theme.colors.link, textDecorationLine: 'underline'},
  });

export default MarkdownLink;
