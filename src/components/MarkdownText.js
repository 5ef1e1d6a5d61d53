import {StyleSheet, View} from 'react-native';
import Markdown from 'react-native-markdown-display';
import {useStyles} from '../context/ThemeContext';
import {markdownParser} from '../utils/markdown';
import AppText from './AppText';
import MarkdownLink from './MarkdownLink';
import PhoneNumberText from './PhoneNumberText';

const getTextProps = ({type}) => {
  if (type.startsWith('heading')) {
    return {variant: 'cardTitle', role: 'heading', 'aria-level': 3};
  }
  return {variant: type === 'th' ? 'bodyStrong' : 'body'};
};

const getListMarker = (listItem, list) =>
  list.type === 'ordered_list'
    ? `${Number(list.attributes.start ?? 1) + listItem.index}.`
    : '•';

// These rules draw all text through AppText, so that it follows the theme and
// the text size setting. A rule's parents are ordered nearest first.
const RULES = {
  text: (node, _children, parents) =>
    parents.some(({type}) => type === 'link') ? (
      node.content
    ) : (
      <PhoneNumberText key={node.key} text={node.content} />
    ),
  code_inline: node => node.content,
  textgroup: (node, children, [parent], styles) => (
    <AppText
      key={node.key}
      selectable
      style={styles.textgroup}
      {...getTextProps(parent)}>
      {children}
    </AppText>
  ),
  fence: node => (
    <AppText key={node.key} selectable>
      {node.content.trimEnd()}
    </AppText>
  ),
  link: (node, children) => (
    <MarkdownLink key={node.key} url={node.attributes.href}>
      {children}
    </MarkdownLink>
  ),
  list_item: (node, children, [list], styles) => (
    <View key={node.key} style={styles.list_item}>
      <AppText>{getListMarker(node, list)}</AppText>
      <View style={styles.bullet_list_content}>{children}</View>
    </View>
  ),
};

const MarkdownText = ({source}) => (
  <Markdown
    markdownit={markdownParser}
    rules={RULES}
    style={useStyles(createStyles)}>
    {source}
  </Markdown>
);

const createStyles = ({colors, radius, spacing}) =>
  StyleSheet.create({
    body: {gap: spacing.md},
    paragraph: {marginTop: 0, marginBottom: 0},
    textgroup: {flexShrink: 1},
    bullet_list: {gap: spacing.xs},
    ordered_list: {gap: spacing.xs},
    list_item: {gap: spacing.sm, paddingLeft: spacing.xs},
    blockquote: {
      gap: spacing.sm,
      marginLeft: 0,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderColor: colors.primary,
      backgroundColor: colors.surface,
    },
    hr: {backgroundColor: colors.border},
    table: {
      overflow: 'hidden',
      borderColor: colors.border,
      borderRadius: radius.badge,
      backgroundColor: colors.surface,
    },
    tr: {borderColor: colors.border},
    th: {padding: spacing.sm},
    td: {padding: spacing.sm},
  });

export default MarkdownText;
