import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Text as SvgText} from 'react-native-svg';
import {SIGNATURE_COLORS} from '../../theme/signatureColors';
import {countCodePoints} from '../../utils/text';
import TextField from '../inputs/TextField';
import SignatureCanvas from './SignatureCanvas';

const MAX_NAME_LENGTH = 80;
const MAX_FONT_SIZE = 40;
// SVG text does not wrap. Capitals and syllabics average less than this width.
const CHARACTER_WIDTH_EM = 0.8;
const FONT_FAMILY = Platform.OS === 'ios' ? 'Georgia' : 'serif';

const isTooLong = name => countCodePoints(name) > MAX_NAME_LENGTH;

export const isValidTypedName = name => name.trim() !== '' && !isTooLong(name);

/** A name field, and the image that is made of the name. */
const TypedSignature = ({svgRef, name, onChangeName}) => {
  const [width, setWidth] = useState(0);
  const characterCount = Math.max(countCodePoints(name.trim()), 1);
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    width / (characterCount * CHARACTER_WIDTH_EM),
  );

  return (
    <>
      <TextField
        label="Full name"
        value={name}
        onChangeText={onChangeName}
        maxLength={MAX_NAME_LENGTH}
        error={isTooLong(name) ? 'This name is too long' : undefined}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        <SignatureCanvas svgRef={svgRef} style={styles.canvas}>
          <SvgText
            x="50%"
            y="62%"
            textAnchor="middle"
            fill={SIGNATURE_COLORS.stroke}
            fontFamily={FONT_FAMILY}
            fontSize={fontSize}
            fontStyle="italic">
            {name.trim()}
          </SvgText>
        </SignatureCanvas>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  canvas: {height: 110},
});

export default TypedSignature;
