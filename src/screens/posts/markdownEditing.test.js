import {insertLink, toggleBold, toggleBulletList} from './markdownEditing';

describe('toggleBold', () => {
  test('leaves selected spaces outside the markers', () => {
    expect(toggleBold('Rides are free', {start: 5, end: 10}).text).toBe(
      'Rides **are** free',
    );
  });

  test('puts the caret between the markers when nothing is selected', () => {
    expect(toggleBold('', {start: 0, end: 0})).toEqual({
      text: '****',
      selection: {start: 2, end: 2},
    });
  });

  test('reverses itself', () => {
    const {text, selection} = toggleBold('Rides are free', {start: 0, end: 5});

    expect(toggleBold(text, selection).text).toBe('Rides are free');
  });
});

describe('toggleBulletList', () => {
  test('adds a bullet to each line that the selection touches', () => {
    expect(
      toggleBulletList('Bring:\nBoots\nLunch', {start: 9, end: 15}).text,
    ).toBe('Bring:\n- Boots\n- Lunch');
  });

  test('removes the bullet of the line with the caret', () => {
    expect(toggleBulletList('- Boots\n- Lunch', {start: 4, end: 4}).text).toBe(
      'Boots\n- Lunch',
    );
  });
});

test('insertLink escapes the characters that would end the link', () => {
  const link = {label: 'Map [PDF]', url: 'https://example.org/a)'};

  expect(insertLink('See map', {start: 4, end: 7}, link).text).toBe(
    'See [Map \\[PDF\\]](https://example.org/a\\))',
  );
});
