import type { Finding } from '../finding';

export interface SkillNode {
  id: string;
  code: string;
  prerequisiteSkillId: string | null;
  location: string;
}

/** Reports each skill that is, directly or not, its own prerequisite. */
export function checkPrerequisiteCycles(skills: SkillNode[], field: string): Finding[] {
  const skillsById = new Map(skills.map((skill) => [skill.id, skill]));
  return skills.flatMap((skill) => {
    const chain = new Set<SkillNode>();
    let current: SkillNode | undefined = skill;
    while (current && !chain.has(current)) {
      chain.add(current);
      current = skillsById.get(current.prerequisiteSkillId ?? '');
    }
    if (current !== skill) return [];
    const codes = [...chain, skill].map(({ code }) => code);
    return { location: skill.location, field, message: `prerequisite cycle: ${codes.join(' -> ')}` };
  });
}
