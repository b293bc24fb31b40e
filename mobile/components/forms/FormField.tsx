import type { PropsWithChildren } from 'react';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';

interface FormFieldProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

export function FormField({ label, hint, error, children }: FormFieldProps) {
  return (
    <View className="gap-1">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger-text">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
