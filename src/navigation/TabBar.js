import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import TabTile from './TabTile';

const TabBar = ({state, descriptors, navigation, insets}) => {
  const styles = useStyles(createStyles);

  const handleTabPress = route => {
    // `useScrollToTop` listens for this event.
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View role="tablist" aria-label="Sections" style={styles.tiles}>
        {state.routes.map((route, index) => (
          <TabTile
            key={route.key}
            tab={descriptors[route.key].options.tab}
            useBadgeCount={descriptors[route.key].options.useBadgeCount}
            isSelected={index === state.index}
            onPress={() => handleTabPress(route)}
          />
        ))}
      </View>
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    bar: {
      borderTopWidth: 1,
      borderColor: theme.colors.border,
      backgroundColor: theme.colors.surface,
    },
    tiles: {
      flexDirection: 'row',
      paddingHorizontal: theme.isLargeText
        ? theme.spacing.xs
        : theme.spacing.sm,
      paddingVertical: theme.spacing.sm,
    },
  });

export default TabBar;
