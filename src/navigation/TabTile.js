import {StyleSheet} from 'react-native';
import AppText from '../components/AppText';
import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {useStyles} from '../context/ThemeContext';

const useZeroCount = () => 0;

const TabTile = ({tab, useBadgeCount = useZeroCount, isSelected, onPress}) => {
  const styles = useStyles(createStyles);
  const count = useBadgeCount();
  const {name, icon, selectedIcon, countLabel} = tab;
  const color = isSelected ? 'link' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={count ? `${name}, ${count} ${countLabel}` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}>
      <Icon name={isSelected ? selectedIcon : icon} size={26} color={color} />
      <AppText
        variant="badge"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {name}
      </AppText>
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 54,
      paddingVertical: 2,
      borderWidth: 2,
      borderRadius: theme.radius.card,
      borderColor: theme.colors.surface,
    },
    selected: {
      borderColor: theme.colors.primary,
      backgroundColor: theme.colors.primaryContainer,
    },
    label: {fontWeight: '500'},
    count: {position: 'absolute', top: -2, left: '55%'},
  });

export default TabTile;
