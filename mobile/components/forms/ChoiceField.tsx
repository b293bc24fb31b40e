import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Grid, type ColumnCount } from '@/components/ui/Grid';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { FormField } from './FormField';

interface ChoiceFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  invalidMessage?: string;
  columnCount: ColumnCount;
  choices: { value: string | number; label: string; content: ReactNode }[];
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  invalidMessage,
  columnCount,
  choices,
}: ChoiceFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FormField label={label} error={fieldState.error && invalidMessage}>
      <View role="radiogroup" aria-label={label}>
        <Grid columnCount={columnCount}>
          {choices.map((choice) => (
            <Touchable
              key={choice.value}
              testID={`choice-${name}-${choice.value}`}
              role="radio"
              aria-label={choice.label}
              aria-checked={choice.value === field.value}
              onPress={() => field.onChange(choice.value)}
              className={clsx(
                'min-h-touch items-center justify-center rounded-lg',
                choice.value === field.value
                  ? 'border-4 border-success-border bg-success-background'
                  : 'border-2 border-border bg-card p-0.5',
              )}
            >
              {choice.content}
            </Touchable>
          ))}
        </Grid>
      </View>
    </FormField>
  );
}
