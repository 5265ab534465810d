export const MIN_SKILL = 2;
export const MAX_SKILL = 5.5;
export const SKILL_LEVELS = [2, 2.5, 3, 3.5, 4, 4.5, 5, 5.5];

/** Formats a rating with at least one decimal: "3.0", "3.25". */
export function formatSkill(skill: number): string {
  return Number.isInteger(skill) ? skill.toFixed(1) : String(skill);
}

/** "Skill 3.0" */
export function formatSkillLabel(skill: number): string {
  return `Skill ${formatSkill(skill)}`;
}

export const SKILL_OPTIONS = SKILL_LEVELS.map((skill) => ({
  value: skill,
  label: formatSkill(skill),
}));

/** "Skill 3.0–3.5", or "All levels" when the range covers every rating. */
export function formatSkillRange(skillMin: number, skillMax: number): string {
  if (skillMin <= MIN_SKILL && skillMax >= MAX_SKILL) return 'All levels';
  if (skillMin === skillMax) return formatSkillLabel(skillMin);
  return `Skill ${formatSkill(skillMin)}–${formatSkill(skillMax)}`;
}
