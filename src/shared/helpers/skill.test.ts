import { formatSkillRange } from './skill';

test.each([
  [3, 3.5, 'Skill 3.0–3.5'],
  [4, 4, 'Skill 4.0'],
  [2, 5.5, 'All levels'],
])('formatSkillRange formats %d to %d as %s', (skillMin, skillMax, expectedText) => {
  expect(formatSkillRange(skillMin, skillMax)).toBe(expectedText);
});
