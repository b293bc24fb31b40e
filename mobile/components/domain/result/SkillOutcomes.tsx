import { MASTERED_THRESHOLD, PASS_THRESHOLD, type LessonSkill, type ProgressSnapshot } from '@sunbula/core';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

function getSkillStatus(value: number) {
  if (value >= MASTERED_THRESHOLD) return 'mastered';
  return value >= PASS_THRESHOLD ? 'passed' : 'practise';
}

export function SkillOutcomes({
  skills,
  mastery,
}: {
  skills: LessonSkill[];
  mastery: ProgressSnapshot['mastery'];
}) {
  const { t } = useTranslation();
  if (skills.length === 0) return null;
  return (
    <Card className="gap-2">
      <Text role="heading" variant="heading">
        {t('result.skills')}
      </Text>
      {skills.map(({ id, title }) => {
        const value = mastery[id] ?? 0;
        const status = getSkillStatus(value);
        const tone = status === 'practise' ? 'gold' : 'success';
        return (
          <View key={id} testID={`skill-${status}`} className="gap-1">
            <TitleText variant="body" text={title} />
            <ProgressBar value={value} color={`${tone}-border`} />
            <View className="flex-row flex-wrap justify-between">
              <Text variant="label" color={`${tone}-text`}>
                {t(`result.skillStatus.${status}`)}
              </Text>
              <Text variant="label" color="muted">
                {t('common.percent', { value: Math.round(value * 100) })}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
