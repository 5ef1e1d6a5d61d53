import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import AppText from '../AppText';
import Icon from '../Icon';
import IconTile from '../IconTile';
import Touchable from '../Touchable';

// trailing moves below the text before the text gets narrower than this.
const MIN_TEXT_WIDTH = 96;

/**
 * trailing is part of the row's press target. action is a control of its own
 * and is rendered beside it, because screen readers cannot reach nested buttons.
 */
const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !action,
  ...containerProps
}) => {
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <Container
        accessible
        onPress={onPress}
        style={[styles.main, action && styles.mainBeforeAction]}
        {...containerProps}>
        {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
        <View style={styles.content}>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption">{subtitle}</AppText>
            )}
          </View>
          {trailing}
        </View>
        {hasChevron && (
          <Icon
            name="chevron-right"
            color="textSecondary"
            style={styles.chevron}
          />
        )}
      </Container>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    main: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing.md,
      minHeight: 58,
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: 9,
    },
    mainBeforeAction: {paddingRight: theme.spacing.xs},
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: theme.spacing.sm,
      rowGap: theme.spacing.xs,
    },
    text: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: MIN_TEXT_WIDTH * theme.fontScale,
    },
    chevron: {marginHorizontal: -theme.spacing.xs},
    action: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: theme.spacing.sm,
    },
  });

export default ListRow;
