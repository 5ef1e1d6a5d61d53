import {Image, StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useStyles} from '../../context/ThemeContext';
import {SIGNATURE_COLORS} from '../../theme/signatureColors';
import {formatDayAndTime} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import AppText from '../AppText';
import ServerImage from '../files/ServerImage';

/** `signature` has either a server `path` or a `localFile`. */
const SignatureImage = ({signature, label = 'Signature'}) => {
  const {files} = useServices();
  const styles = useStyles(createStyles);
  const {path, localFile, signedAt, method} = signature;

  return (
    <View style={styles.signature}>
      {localFile ? (
        <View accessible role="img" aria-label={label} style={styles.frame}>
          <Image
            source={{uri: files.getDisplayUri(localFile.path)}}
            resizeMode="contain"
            style={styles.image}
          />
        </View>
      ) : (
        <ServerImage
          path={path}
          resizeMode="contain"
          accessibilityLabel={label}
          style={styles.frame}
        />
      )}
      {Boolean(signedAt) && (
        <AppText variant="caption">
          {joinDetails(
            `Signed ${formatDayAndTime(signedAt)}`,
            method === 'typed' && 'Typed name',
          )}
        </AppText>
      )}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    signature: {gap: theme.spacing.xs},
    frame: {
      height: 120,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: theme.colors.border,
      borderRadius: theme.radius.input,
      backgroundColor: SIGNATURE_COLORS.background,
    },
    image: {width: '100%', height: '100%'},
  });

export default SignatureImage;
