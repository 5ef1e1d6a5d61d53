import {StyleSheet, View} from 'react-native';
import Chip from '../../../components/inputs/Chip';
import {useStyles} from '../../../context/ThemeContext';
import {ADMIN_MESSAGE_OPERATION} from '../../../queue/operations/supportOperations';
import MessageComposer from '../thread/MessageComposer';
import {useMessageDraft} from '../thread/useMessageDraft';

const AdminComposer = ({thread}) => {
  const styles = useStyles(createStyles);
  const {draft, updateDraft, sendDraft} = useMessageDraft(
    ADMIN_MESSAGE_OPERATION,
    thread,
  );
  const isRequest = draft.approval === 'requested';

  return (
    <>
      <View style={styles.options}>
        <Chip
          label="Ask for approval"
          icon={isRequest ? 'checkbox-marked' : 'checkbox-blank-outline'}
          isSelected={isRequest}
          onPress={() =>
            updateDraft({approval: isRequest ? 'none' : 'requested'})
          }
        />
      </View>
      <MessageComposer
        label="Write a message"
        text={draft.text}
        onChangeText={text => updateDraft({text})}
        onSend={sendDraft}
      />
    </>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    options: {flexDirection: 'row', marginVertical: -theme.spacing.xs},
  });

export default AdminComposer;
