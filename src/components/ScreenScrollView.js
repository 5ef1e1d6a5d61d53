import {useImperativeHandle, useRef} from 'react';
import {ScrollView} from 'react-native';
import {useScrollPadding} from '../context/ScrollPaddingContext';
import {useTheme} from '../context/ThemeContext';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {useScrollToFocusedInput} from '../hooks/useScrollToFocusedInput';
import {getScrollContentStyle} from '../theme/commonStyles';

/** A ScrollView with the screen's padding; onRefresh adds pull to refresh. */
const ScreenScrollView = ({
  ref,
  contentStyle,
  onRefresh,
  ...scrollViewProps
}) => {
  const theme = useTheme();
  const scrollPadding = useScrollPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef(null);
  useImperativeHandle(ref, () => scrollViewRef.current);
  useScrollToFocusedInput(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        getScrollContentStyle(theme, scrollPadding),
        {gap: theme.spacing.md},
        contentStyle,
      ]}
      {...scrollViewProps}
    />
  );
};

export default ScreenScrollView;
