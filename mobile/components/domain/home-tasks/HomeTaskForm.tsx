import { zodResolver } from '@hookform/resolvers/zod';
import { homeTaskRequestSchema, MAX_NOTE_LENGTH, type HomeTaskEntry } from '@sunbula/core';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import { useForm, useWatch } from 'react-hook-form';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useRecorder } from '@/lib/sync/hooks';

const noteFormSchema = homeTaskRequestSchema.pick({ note: true });

/** Marks a task done with an optional note, or changes the note of a done task. */
export function HomeTaskForm({ entry, onSaved }: { entry: HomeTaskEntry; onSaved(): void }) {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: entry.note ?? '' },
    mode: 'onChange',
  });
  const noteLength = [...(useWatch({ control, name: 'note' }) ?? '')].length;
  const submitForm = handleSubmit(({ note = '' }) => {
    // A null note keeps the stored one, which another device may have written.
    recorder.recordHomeTask({ ...entry, state: 'done', note: note === (entry.note ?? '') ? null : note });
    onSaved();
  });

  return (
    <>
      <TextField
        testID="task-note-input"
        control={control}
        name="note"
        multiline
        label={t('homeTasks.note')}
        hint={
          noteLength > 0
            ? t('homeTasks.noteLength', { length: noteLength, limit: MAX_NOTE_LENGTH })
            : undefined
        }
        invalidMessage={t('homeTasks.noteError')}
      />
      <Button
        testID="task-submit"
        variant="accent"
        icon={IconCheck}
        label={t(entry.state === 'todo' ? 'homeTasks.markDone' : 'common.save')}
        onPress={submitForm}
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
    </>
  );
}
