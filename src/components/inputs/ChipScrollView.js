import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useStyles, useTheme} from '../../context/ThemeContext';

/**
 * Scrolls one line of chips from edge to edge of the screen, and centers
 * selectedLayout, the {x, width} of the selected chip.
 */
const ChipScrollView = ({selectedLayout, children}) => {
  const {isReducedMotion} = useTheme();
  const styles = useStyles(createStyles);
  const scrollRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const scrollOffset =
    selectedLayout && viewportWidth > 0
      ? Math.max(
          selectedLayout.x + (selectedLayout.width - viewportWidth) / 2,
          0,
        )
      : 0;

  useEffect(() => {
    scrollRef.current.scrollTo({x: scrollOffset, animated: !isReducedMotion});
  }, [scrollOffset, isReducedMotion]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      // iOS ignores a status bar tap while two scroll views accept it.
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.scrollView}>
      {children}
    </ScrollView>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    scrollView: {
      flexGrow: 0,
      flexShrink: 0,
      marginHorizontal: -theme.spacing.lg,
      marginVertical: -theme.spacing.xs,
    },
  });

export default ChipScrollView;
