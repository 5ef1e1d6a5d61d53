import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/IconButton';
import TextField from '../../components/inputs/TextField';
import {useStyles} from '../../context/ThemeContext';
import LinkSheet from './LinkSheet';
import {insertLink, toggleBold, toggleBulletList} from './markdownEditing';
import {BODY_RULES, MAX_BODY_LENGTH} from './postRules';

/** The Markdown body and its toolbar. `extraActions` are the props of further IconButtons. */
const MessageField = ({control, extraActions}) => {
  const styles = useStyles(createStyles);
  const {field, fieldState} = useController({
    control,
    name: 'body',
    rules: BODY_RULES,
  });
  const selectionRef = useRef(null);
  // Controlled only after a toolbar edit: a controlled selection makes the caret jump while typing.
  const [requestedSelection, setRequestedSelection] = useState();
  const [linkSheet, setLinkSheet] = useState({
    isVisible: false,
    selectedText: '',
  });

  const getSelection = () =>
    selectionRef.current ?? {
      start: field.value.length,
      end: field.value.length,
    };

  const applyEdit = (edit, link) => {
    const {text, selection} = edit(field.value, getSelection(), link);
    selectionRef.current = selection;
    field.onChange(text);
    setRequestedSelection(selection);
  };

  const handleChangeText = text => {
    setRequestedSelection(undefined);
    field.onChange(text);
  };

  const handleSelectionChange = event => {
    selectionRef.current = event.nativeEvent.selection;
    setRequestedSelection(undefined);
  };

  const handleLinkPress = () => {
    const {start, end} = getSelection();
    setLinkSheet({
      isVisible: true,
      selectedText: field.value.slice(start, end),
    });
  };

  const actions = [
    {label: 'Bold', icon: 'format-bold', onPress: () => applyEdit(toggleBold)},
    {
      label: 'Bulleted list',
      icon: 'format-list-bulleted',
      onPress: () => applyEdit(toggleBulletList),
    },
    {label: 'Add a link', icon: 'link-variant', onPress: handleLinkPress},
    ...extraActions,
  ];

  return (
    <>
      <TextField
        ref={field.ref}
        label="Message"
        multiline
        maxLength={MAX_BODY_LENGTH}
        value={field.value}
        selection={requestedSelection}
        error={fieldState.error?.message}
        onChangeText={handleChangeText}
        onSelectionChange={handleSelectionChange}
        accessory={
          <View
            role="toolbar"
            aria-label="Formatting and files"
            style={styles.toolbar}>
            {actions.map(action => (
              <IconButton
                key={action.label}
                color="textSecondary"
                {...action}
              />
            ))}
          </View>
        }
      />
      <LinkSheet
        {...linkSheet}
        onInsert={link => applyEdit(insertLink, link)}
        onClose={() => setLinkSheet({...linkSheet, isVisible: false})}
      />
    </>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      marginHorizontal: theme.spacing.sm,
      borderTopWidth: 1,
      borderColor: theme.colors.border,
    },
  });

export default MessageField;
