import { createInitialValues, type Teams, togglePlayer } from './matchFormValues';

const FIVE_MEMBERS = ['a', 'b', 'c', 'd', 'e'];
const doubles: Teams = { teamSize: 2, teamA: ['a', 'b'], teamB: ['c', 'd'] };

test('a crew of two starts with both teams filled', () => {
  const values = createInitialValues(['a', 'b'], 'b');

  expect(values).toMatchObject({ teamSize: 1, teamA: ['b'], teamB: ['a'] });
});

test('a prefilled player who is not a member is dropped', () => {
  const values = createInitialValues(FIVE_MEMBERS, 'a', ['a', 'outsider', 'c', 'd']);

  expect(values).toMatchObject({ teamSize: 2, teamA: ['a'], teamB: ['c', 'd'] });
});

test('a new pick replaces the earliest one of a full team', () => {
  expect(togglePlayer(doubles, 'teamA', 'e', FIVE_MEMBERS).teamA).toEqual(['b', 'e']);
});

test('picking an opponent takes them off the other team', () => {
  expect(togglePlayer(doubles, 'teamA', 'c', FIVE_MEMBERS).teamB).toEqual(['d']);
});

test('picking a selected player deselects them', () => {
  expect(togglePlayer(doubles, 'teamA', 'b', FIVE_MEMBERS).teamA).toEqual(['a']);
});
