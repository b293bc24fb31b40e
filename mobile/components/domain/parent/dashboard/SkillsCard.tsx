import type { Child, Dashboard, SkillSummary } from '@sunbula/core';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useCourseName } from '@/lib/dashboard/labels';
import { useTranslation } from '@/lib/hooks/use-translation';
import { ExpandableList } from './ExpandableList';
import { SkillRow, type SkillRowProps } from './SkillRow';

const INITIAL_SKILL_COUNT = 5;
const GROUPS = {
  strengths: { color: 'success-border', emptyKey: 'dashboard.noStrengths', maxValue: 1 },
  needs: { color: 'gold', emptyKey: 'dashboard.noNeeds', maxValue: 0.49 },
} as const;

function CourseSkillRow({ child, ...props }: SkillRowProps & { child: Child }) {
  return <SkillRow {...props} subtitle={useCourseName(child, props.skill)} />;
}

function SkillGroup({
  child,
  name,
  skills,
}: {
  child: Child;
  name: keyof typeof GROUPS;
  skills: SkillSummary[];
}) {
  const { t } = useTranslation();
  const { emptyKey, ...rowProps } = GROUPS[name];
  return (
    <View testID={`dashboard-${name}`} className="gap-2">
      <Text role="heading" variant="label">
        {t(`dashboard.${name}`)}
      </Text>
      {skills.length === 0 && (
        <Text variant="caption" color="muted">
          {t(emptyKey)}
        </Text>
      )}
      <ExpandableList initialCount={INITIAL_SKILL_COUNT}>
        {skills.map((skill) => (
          <CourseSkillRow key={skill.skillId} child={child} skill={skill} {...rowProps} />
        ))}
      </ExpandableList>
    </View>
  );
}

export function SkillsCard({ child, dashboard }: { child: Child; dashboard: Dashboard }) {
  return (
    <Card className="gap-3">
      <SkillGroup child={child} name="strengths" skills={dashboard.strengths} />
      <View className="border-t border-border" />
      <SkillGroup child={child} name="needs" skills={dashboard.needs} />
    </Card>
  );
}
