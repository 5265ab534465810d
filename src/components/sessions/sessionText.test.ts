import { formatCourts } from './sessionText';

test.each([
  [[], ''],
  [['Court 3'], 'Court 3'],
  [['Court 1', 'Court 2', 'Court 3', 'Court 4'], 'Courts 1–4'],
  [['Court 1', 'Court 3'], 'Court 1, Court 3'],
  [['North', 'South', 'East', 'West'], '4 courts'],
])('formatCourts(%j) returns %j', (labels, expected) => {
  expect(formatCourts(labels.map((label) => ({ label })))).toBe(expected);
});
