import {useRef, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useActionAfterClose} from '../../hooks/useActionAfterClose';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Sheet from '../modals/Sheet';
import Notice from '../Notice';
import {exportSignature} from './exportSignature';
import SignaturePad from './SignaturePad';
import {fitStrokes, hasSignatureLength} from './strokes';
import TypedSignature, {isValidTypedName} from './TypedSignature';

const Instructions = ({isTyped}) => (
  <AppText variant="secondary">
    {isTyped ? 'Your typed name counts as signing.' : 'Use your finger.'} We
    save the date and time with your signature.
  </AppText>
);

/**
 * Collects a drawn or typed signature. It awaits onAccept(LocalSignature),
 * closes, and then calls onAccepted. After a rejection it stays open. Closing it
 * keeps the input, because a hand that signs can touch the backdrop.
 * skipLabel adds a button that calls onAccept without a signature.
 */
const SignatureSheet = ({
  isVisible,
  title = 'Sign here',
  skipLabel,
  onAccept,
  onAccepted,
  onClose,
}) => {
  const services = useServices();
  const {isLargeText} = useTheme();
  const {closeWithAction, runPendingAction} = useActionAfterClose(onClose);
  const svgRef = useRef(null);
  // A ref, because the buttons keep their last props while the sheet closes.
  const isAcceptingRef = useRef(false);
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

  const handleAccepted = () => {
    isAcceptingRef.current = false;
    clearInput();
    onAccepted?.();
  };

  const acceptSignature = async getSignature => {
    if (isAcceptingRef.current) {
      return;
    }
    isAcceptingRef.current = true;
    try {
      await onAccept(await getSignature());
      closeWithAction(handleAccepted);
    } catch {
      isAcceptingRef.current = false;
      setHasFailed(true);
    }
  };

  const handleAccept = () =>
    acceptSignature(() =>
      exportSignature(services, svgRef.current, isTyped ? 'typed' : 'drawn'),
    );

  const handleSkip = () => acceptSignature(() => undefined);

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      isScrollable={isTyped || isLargeText}
      onClose={() => !isAcceptingRef.current && onClose()}
      onClosed={runPendingAction}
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
      {hasFailed && (
        <Notice
          tone="danger"
          message="Your signature couldn’t be saved. Check that this phone has free space, then tap Accept again."
        />
      )}
      {/* With large text, the instructions would push the input out of view. */}
      {!isLargeText && !hasFailed && <Instructions isTyped={isTyped} />}
      {isTyped ? (
        <TypedSignature svgRef={svgRef} name={name} onChangeName={setName} />
      ) : (
        <SignaturePad
          svgRef={svgRef}
          strokes={strokes}
          onStrokeEnd={stroke => setStrokes(previous => [...previous, stroke])}
          onResize={size => setStrokes(previous => fitStrokes(previous, size))}
        />
      )}
      <Button
        variant="text"
        icon={isTyped ? 'draw' : 'keyboard-outline'}
        label={isTyped ? 'Draw instead' : 'Type my name'}
        onPress={() => setIsTyped(!isTyped)}
      />
      {isLargeText && <Instructions isTyped={isTyped} />}
    </Sheet>
  );
};

export default SignatureSheet;
