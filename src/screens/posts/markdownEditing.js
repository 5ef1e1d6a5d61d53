// Each function takes the message and its selection {start, end}, and returns both after the edit.

const BOLD_MARKER = '**';
const BULLET_MARKER = '- ';

const replaceRange = (text, {start, end}, replacement) =>
  text.slice(0, start) + replacement + text.slice(end);

const createCaret = index => ({start: index, end: index});

const shiftRange = ({start, end}, offset) => ({
  start: start + offset,
  end: end + offset,
});

// Markdown ignores emphasis markers that have whitespace on their inner side.
const trimRange = (text, {start, end}) => {
  const selectedText = text.slice(start, end);
  const trimmedStart = end - selectedText.trimStart().length;
  return {start: trimmedStart, end: trimmedStart + selectedText.trim().length};
};

const expandToLines = (text, {start, end}) => {
  const nextLineBreak = text.indexOf('\n', end);
  return {
    start: text.slice(0, start).lastIndexOf('\n') + 1,
    end: nextLineBreak === -1 ? text.length : nextLineBreak,
  };
};

export const toggleBold = (text, selection) => {
  const range = trimRange(text, selection);
  const content = text.slice(range.start, range.end);
  const markerLength = BOLD_MARKER.length;
  const isBold =
    text.slice(0, range.start).endsWith(BOLD_MARKER) &&
    text.startsWith(BOLD_MARKER, range.end);

  if (isBold) {
    const outerRange = {
      start: range.start - markerLength,
      end: range.end + markerLength,
    };
    return {
      text: replaceRange(text, outerRange, content),
      selection: shiftRange(range, -markerLength),
    };
  }
  return {
    text: replaceRange(text, range, BOLD_MARKER + content + BOLD_MARKER),
    selection: shiftRange(range, markerLength),
  };
};

export const toggleBulletList = (text, selection) => {
  const range = expandToLines(text, selection);
  const lines = text.slice(range.start, range.end).split('\n');
  const hasBullet = line => line.startsWith(BULLET_MARKER);
  const editedLines = lines.every(hasBullet)
    ? lines.map(line => line.slice(BULLET_MARKER.length))
    : lines.map(line => (hasBullet(line) ? line : BULLET_MARKER + line));
  const replacement = editedLines.join('\n');

  return {
    text: replaceRange(text, range, replacement),
    selection: createCaret(range.start + replacement.length),
  };
};

export const insertLink = (text, selection, {label, url}) => {
  const escapedLabel = label.replace(/[\\[\]]/g, '\\$&');
  const escapedUrl = url.replace(/[\\()]/g, '\\$&');
  const link = `[${escapedLabel}](${escapedUrl})`;

  return {
    text: replaceRange(text, selection, link),
    selection: createCaret(selection.start + link.length),
  };
};
