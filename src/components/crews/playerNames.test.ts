import { createPlayerNames } from './playerNames';

function listLabels(displayNames: string[]): string[] {
  const players = displayNames.map((displayName) => ({ id: displayName, displayName, skill: 3 }));
  return displayNames.map(createPlayerNames(players, null).getLabel);
}

test('players with the same first name get their last initial', () => {
  expect(listLabels(['Sam Kim', 'Sam Ruiz', 'Dana Cho'])).toEqual(['Sam K.', 'Sam R.', 'Dana']);
});

test('players with the same first name and initial get their full name', () => {
  expect(listLabels(['Sam Kim', 'Sam Kowalski'])).toEqual(['Sam Kim', 'Sam Kowalski']);
});
