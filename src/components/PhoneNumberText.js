import MarkdownLink from './MarkdownLink';

// A North American number, such as "250-555-0100" or "1 (800) 555-0100". The
// separators are required, because a registration number has 10 digits too.
const PHONE_NUMBER_PATTERN =
  /((?:\b1[-. ])?(?:\([2-9]\d\d\) ?|\b[2-9]\d\d[-. ])[2-9]\d\d[-. ]\d{4}\b)/;

/** Inline text in which each phone number is a tel: link. */
const PhoneNumberText = ({text}) =>
  text.split(PHONE_NUMBER_PATTERN).map((part, index) =>
    PHONE_NUMBER_PATTERN.test(part) ? (
      <MarkdownLink key={index} url={`tel:${part.replace(/\D/g, '')}`}>
        {part}
      </MarkdownLink>
    ) : (
      part
    ),
  );

export default PhoneNumberText;
