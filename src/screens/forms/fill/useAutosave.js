import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {get} from 'react-hook-form';
import {startAutosave} from '../../../drafts/autosave';

/**
 * Calls onEdit at each change of `answerForm`, and onSave on the autosave
 * schedule and on leaving. Returns a function that stops it without a last save.
 */
export const useAutosave = (answerForm, {onEdit, onSave}) => {
  const navigation = useNavigation();
  const autosaveRef = useRef(null);
  const handleEdit = useEffectEvent(onEdit);
  const handleSave = useEffectEvent(onSave);
  const {watch} = answerForm;

  useEffect(() => {
    const autosave = startAutosave(() => handleSave());
    autosaveRef.current = autosave;
    const removeBlurListener = navigation.addListener(
      'blur',
      autosave.flushChanges,
    );
    const subscription = watch((values, {name, type}) => {
      if (type !== 'change') {
        return;
      }
      handleEdit();
      autosave.recordChange();
      // Saving a new attachment is what starts its upload.
      if (get(values, name)?.localFile) {
        autosave.flushChanges();
      }
    });

    return () => {
      subscription.unsubscribe();
      removeBlurListener();
      autosave.flushChanges();
      autosave.stop();
    };
  }, [navigation, watch]);

  return () => autosaveRef.current.stop();
};
