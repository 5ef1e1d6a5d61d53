import {resolveLink} from './linking';

const ROUTES = [
  {name: 'Feed', path: 'feed'},
  {name: 'ItemDetail', path: 'items/:itemId'},
  {name: 'ImageViewer'},
];

test.each(['/items/12', 'riverpost://items/12', 'RIVERPOST:///items/12/'])(
  '%s opens the item',
  link => {
    expect(resolveLink(link, ROUTES)).toEqual({
      name: 'ItemDetail',
      params: {itemId: '12'},
    });
  },
);

test.each([
  ['an unknown path', '/canoes/12'],
  ['a missing parameter', '/items'],
  ['a route that has no path', '/ImageViewer'],
  ['another scheme', 'https://example.org/items/12'],
  ['malformed encoding', '/items/%E0%A4%A'],
  ['a parameter that is not an identifier', '/items/..%2Fme'],
])('%s is not found', (_, link) => {
  expect(resolveLink(link, ROUTES)).toEqual({name: 'NotFound'});
});

test('a link without a path only opens the app', () => {
  expect(resolveLink('riverpost://', ROUTES)).toBeNull();
});
