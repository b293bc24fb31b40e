import { searchLessons, type Lesson, type Subject } from '@sunbula/core';
import IconFlagFilled from '@tabler/icons-react-native/IconFlagFilled';
import IconFlagOff from '@tabler/icons-react-native/IconFlagOff';
import clsx from 'clsx';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout/Column';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useSubjectName } from '@/lib/hooks/use-subject-name';
import { useTranslation } from '@/lib/hooks/use-translation';
import { PrintedPage } from '../subject/PrintedPage';
import { SearchField } from '../subject/SearchField';

interface LessonOptionProps {
  lesson: Lesson;
  previous: Lesson | undefined;
  isSelected: boolean;
  onPress(): void;
}

function LessonOption({ lesson, previous, isSelected, onPress }: LessonOptionProps) {
  const { t } = useTranslation();
  const { id, title, semester, unit, unitTitle, printedPage } = lesson;
  return (
    <Column className="gap-2 pt-2">
      {(previous?.semester !== semester || previous.unit !== unit) && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-2">
          <TitleText role="heading" text={unitTitle ?? t('home.unit', { value: unit })} />
          <Text variant="caption" color="muted">
            {t('home.semester', { context: String(semester) })}
          </Text>
        </View>
      )}
      <Touchable
        testID={`position-option-${id}`}
        onPress={onPress}
        className={clsx(
          'min-h-touch flex-row items-center gap-2 rounded-lg border-2 px-3 py-2',
          isSelected ? 'border-success-border bg-success-background' : 'border-card bg-card',
        )}
      >
        {isSelected && <Icon icon={IconFlagFilled} color="success-text" />}
        <View className="flex-1">
          <TitleText variant="body" text={title} />
          {isSelected && (
            <Text variant="caption" color="success-text">
              {t('classPosition.here')}
            </Text>
          )}
        </View>
        <PrintedPage page={printedPage} />
      </Touchable>
    </Column>
  );
}

interface LessonPickerProps {
  subject: Subject;
  lessons: Lesson[];
  selectedId: string | undefined;
  /** Null clears the selection. */
  onSelect(lessonId: string | null): void;
  onClose(): void;
}

export function LessonPicker({ subject, lessons, selectedId, onSelect, onClose }: LessonPickerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const matches = searchLessons(lessons, query);
  return (
    <Overlay label={t('classPosition.title')} onClose={onClose}>
      <View testID="position-picker" className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
        <ScreenHeader
          title={t('classPosition.title')}
          subtitle={useSubjectName(subject)}
          color={subject.colour}
          onBack={onClose}
        >
          <SearchField query={query} onChange={setQuery} />
        </ScreenHeader>
        <FlatList
          data={matches}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 16 }}
          ListHeaderComponent={
            selectedId && query === '' ? (
              <Column className="pt-3">
                <Button
                  testID="position-clear"
                  variant="outline"
                  icon={IconFlagOff}
                  label={t('classPosition.clear')}
                  onPress={() => onSelect(null)}
                />
              </Column>
            ) : null
          }
          ListEmptyComponent={<EmptyState illustration="openBook" message={t('subject.noMatches')} />}
          renderItem={({ item, index }) => (
            <LessonOption
              lesson={item}
              previous={matches[index - 1]}
              isSelected={item.id === selectedId}
              onPress={() => onSelect(item.id)}
            />
          )}
        />
      </View>
    </Overlay>
  );
}
