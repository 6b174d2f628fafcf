import { formatCount, joinParts, joinWords, summarizeList } from './text';

it.each([
  [0, '0 rules'],
  [1, '1 rule'],
  [1000, '1,000 rules'],
])('formatCount writes %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'rule')).toBe(expected);
});

it('formatCount takes an irregular plural', () => {
  expect(formatCount(2, 'reply', 'replies')).toBe('2 replies');
});

it.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b', 'c'], 'a, b and c'],
])('joinWords writes %j as "%s"', (words, expected) => {
  expect(joinWords(words)).toBe(expected);
});

it.each([
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c', 'd'], 'a, b and 2 more'],
])('summarizeList with a maxCount of 2 writes %j as "%s"', (words, expected) => {
  expect(summarizeList(words, 2)).toBe(expected);
});

it('joinParts omits the absent parts', () => {
  expect(joinParts(['a', false, null, '', undefined, 'b'])).toBe('a · b');
});
