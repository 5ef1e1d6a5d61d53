import {useRef, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Notice from '../Notice';
import Sheet from '../Sheet';
import {exportSignature} from './exportSignature';
import SignaturePad from './SignaturePad';
import {hasSignatureLength} from './strokes';
import TypedSignature, {isValidTypedName} from './TypedSignature';

/**
 * Collects a drawn or typed signature. It awaits onAccept(LocalSignature) and
 * then calls onClose; after a rejection it stays open with the input kept.
 * skipLabel adds a button that calls onAccept without a signature.
 */
const SignatureSheet = ({
  isVisible,
  title = 'Sign here',
  skipLabel,
  onAccept,
  onClose,
  onClosed,
}) => {
  const services = useServices();
  const {isLargeText} = useTheme();
  const svgRef = useRef(null);
  const [isTyped, setIsTyped] = useState(false);
  const [strokes, setStrokes] = useState([]);
  const [name, setName] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const canAccept = isTyped
    ? isValidTypedName(name)
    : hasSignatureLength(strokes);

  const clearInput = () => {
    setStrokes([]);
    setName('');
    setHasFailed(false);
  };

  const acceptSignature = async getSignature => {
    try {
      await onAccept(await getSignature());
      onClose();
    } catch {
      setHasFailed(true);
    }
  };

  const handleAccept = () =>
    acceptSignature(() =>
      exportSignature(services, svgRef.current, isTyped ? 'typed' : 'drawn'),
    );

  const handleSkip = () => acceptSignature(() => undefined);

  const handleClosed = () => {
    clearInput();
    onClosed?.();
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      isScrollable={isTyped || isLargeText}
      onClose={onClose}
      onClosed={handleClosed}
      footer={
        <>
          <ButtonRow>
            <Button variant="secondary" label="Clear" onPress={clearInput} />
            <Button
              label="Accept"
              disabled={!canAccept}
              onPress={handleAccept}
            />
          </ButtonRow>
          {skipLabel && (
            <Button variant="text" label={skipLabel} onPress={handleSkip} />
          )}
        </>
      }>
      {hasFailed ? (
        <Notice
          tone="danger"
          message="Your signature couldn’t be saved. Check that this phone has free space, then tap Accept again."
        />
      ) : (
        <AppText variant="secondary">
          {isTyped ? 'Your typed name counts as signing.' : 'Use your finger.'}{' '}
          We save the date and time with your signature.
        </AppText>
      )}
      {isTyped ? (
        <TypedSignature svgRef={svgRef} name={name} onChangeName={setName} />
      ) : (
        <SignaturePad
          svgRef={svgRef}
          strokes={strokes}
          onStrokeEnd={stroke => setStrokes(previous => [...previous, stroke])}
        />
      )}
      <Button
        variant="text"
        icon={isTyped ? 'draw' : 'keyboard-outline'}
        label={isTyped ? 'Draw instead' : 'Type my name instead'}
        onPress={() => setIsTyped(!isTyped)}
      />
    </Sheet>
  );
};

export default SignatureSheet;
