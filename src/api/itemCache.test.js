import {applyLike} from './itemCache';

const getIds = items => items.map(({id}) => id);

test('the newest like is listed first', () => {
  const likedItems = applyLike([{id: 'older'}], {
    item: {id: 'newer'},
    liked: true,
  });

  expect(getIds(likedItems)).toEqual(['newer', 'older']);
});

test('an item that is liked again is listed once', () => {
  const likedItems = applyLike([{id: 'a'}, {id: 'b'}], {
    item: {id: 'b'},
    liked: true,
  });

  expect(getIds(likedItems)).toEqual(['b', 'a']);
});
