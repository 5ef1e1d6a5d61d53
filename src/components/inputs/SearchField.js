import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {debounceTime, distinctUntilChanged, Subject} from 'rxjs';
import {useStyles} from '../../context/ThemeContext';
import {getInputBoxStyle} from '../../theme/commonStyles';
import Icon from '../Icon';
import IconButton from '../IconButton';
import AppTextInput from './AppTextInput';

const DEBOUNCE_MS = 300;
const MAX_QUERY_LENGTH = 100;

/** Calls onSearch with the trimmed text once typing pauses. */
const SearchField = ({label, onSearch, autoFocus = false}) => {
  const styles = useStyles(createStyles);
  const [text, setText] = useState('');
  const [queryChanges] = useState(() => new Subject());
  const emitSearch = useEffectEvent(query => onSearch(query));

  useEffect(() => {
    const subscription = queryChanges
      .pipe(debounceTime(DEBOUNCE_MS), distinctUntilChanged())
      .subscribe(query => emitSearch(query));
    return () => subscription.unsubscribe();
  }, [queryChanges]);

  const handleChangeText = nextText => {
    setText(nextText);
    queryChanges.next(nextText.trim());
  };

  return (
    <View style={styles.box}>
      <Icon name="magnify" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={handleChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => handleChangeText('')}
        />
      )}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    box: {
      ...getInputBoxStyle(theme),
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: theme.spacing.md,
    },
    input: {flex: 1, minWidth: 0, paddingHorizontal: theme.spacing.sm},
  });

export default SearchField;
