import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import {getCardStyle} from '../../theme/commonStyles';
import Divider from '../Divider';
import SectionHeader from './SectionHeader';

const ListSection = ({title, children}) => {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(Boolean);

  if (rows.length === 0) {
    return null;
  }
  return (
    <View>
      {Boolean(title) && <SectionHeader title={title} />}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={styles.row}>
            {row}
            {index > 0 && <Divider isInset style={styles.divider} />}
          </View>
        ))}
      </View>
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    card: {...getCardStyle(theme), overflow: 'hidden'},
    // Clips the divider of a row that renders nothing.
    row: {overflow: 'hidden'},
    divider: {position: 'absolute', top: 0, left: 0, right: 0},
  });

export default ListSection;
