const SKILL_LEVEL_DESCRIPTIONS = [
  { minSkill: 5, name: 'Expert', description: 'You compete in high-level tournaments.' },
  { minSkill: 4, name: 'Advanced', description: 'You mix power and touch, and make few errors.' },
  {
    minSkill: 3.5,
    name: 'Strong intermediate',
    description: 'You dink, drop and get to the net on purpose.',
  },
  { minSkill: 3, name: 'Intermediate', description: 'You serve, return and keep a rally going.' },
  {
    minSkill: 2.5,
    name: 'Beginner',
    description: 'You know the rules and can play a short rally.',
  },
];

const NEWCOMER_LEVEL = {
  name: 'Newcomer',
  description: "You're learning the rules and the shots.",
};

export function getSkillLevel(skill: number): { name: string; description: string } {
  return SKILL_LEVEL_DESCRIPTIONS.find(({ minSkill }) => skill >= minSkill) ?? NEWCOMER_LEVEL;
}
