import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import {useStyles, useTheme} from '../../../context/ThemeContext';
import {listShownFields} from '../../../forms/conditions';
import {formatCount, joinDetails} from '../../../utils/text';

const AvailableFormCard = ({form, onPress}) => {
  const {isLargeText} = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Card onPress={onPress} style={styles.card}>
      {!isLargeText && <IconTile icon="clipboard-text-outline" />}
      <View style={styles.text}>
        <AppText variant="cardTitle">{form.title}</AppText>
        {Boolean(form.description) && (
          <AppText variant="secondary" numberOfLines={2}>
            {form.description}
          </AppText>
        )}
        <AppText variant="caption">
          {joinDetails(
            formatCount(listShownFields(form.fields, {}).length, 'question'),
            form.requiresSignature && 'Signature needed',
          )}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" style={styles.chevron} />
    </Card>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    card: {flexDirection: 'row', gap: theme.spacing.md},
    text: {flex: 1, gap: theme.spacing.xs},
    chevron: {alignSelf: 'center', marginHorizontal: -theme.spacing.xs},
  });

export default AvailableFormCard;
