import { detectTextDirection, type Child, type Recommendation } from '@sunbula/core';
import IconX from '@tabler/icons-react-native/IconX';
import { FormError } from '@/components/forms/FormError';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';
import { useCourseName } from '@/lib/dashboard/labels';
import { useDirection } from '@/lib/hooks/use-direction';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useDismissRecommendation } from '@/lib/queries/dashboard';
import { PractiseButton } from './PractiseButton';

/** Keeps the final punctuation of a title such as "Hello!" at the title's own end. */
function isolateTitle(text: string, title: string): string {
  return /[.!?؟]$/.test(title) ? text.replace(title, '\u2068$&\u2069') : text;
}

function LabelledTitle({ label, title }: { label: string; title: string }) {
  return (
    <View className="flex-row flex-wrap gap-x-1">
      <Text variant="caption" color="gold-text">
        {label}
      </Text>
      <TitleText variant="caption" color="gold-text" text={title} />
    </View>
  );
}

export function RecommendationCard({
  child,
  recommendation,
}: {
  child: Child;
  recommendation: Recommendation;
}) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const dismissal = useDismissRecommendation(recommendation);
  const courseName = useCourseName(child, recommendation);
  const { id, lessonId, text, skillTitle, parentTip } = recommendation;
  const lessonTitle = recommendation.lessonTitle ?? '';
  // The quoted title may be in another language than the sentence.
  const direction = detectTextDirection(text.replace(lessonTitle, ''), useDirection());
  return (
    <View
      testID={`recommendation-${id}`}
      className="gap-1 rounded-xl border border-gold-border bg-gold-background px-4 pb-4 pt-2"
    >
      <View className="flex-row items-center gap-2">
        {!isNarrow && <Illustration name="bulb" size={28} />}
        <Text variant="label" direction={direction} className="flex-1">
          {isolateTitle(text, lessonTitle)}
        </Text>
        <IconButton
          testID={`dismiss-recommendation-${id}`}
          variant="link"
          icon={IconX}
          label={t('dashboard.dismiss')}
          disabled={dismissal.isPending}
          onPress={() => dismissal.mutate()}
          className="-me-3 self-start"
        />
      </View>
      <LabelledTitle label={t('dashboard.subject')} title={courseName} />
      <LabelledTitle label={t('dashboard.skill')} title={skillTitle} />
      {!text.includes(lessonTitle) && <LabelledTitle label={t('dashboard.lesson')} title={lessonTitle} />}
      <TitleText variant="caption" text={parentTip ?? t('dashboard.defaultTip')} />
      {lessonId !== null && <PractiseButton childId={child.id} activity={{ type: 'lesson', lessonId }} />}
      <FormError error={dismissal.error} />
    </View>
  );
}
