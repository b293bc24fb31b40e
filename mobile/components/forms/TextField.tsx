import IconEye from '@tabler/icons-react-native/IconEye';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import clsx from 'clsx';
import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/View';
import { useDirection } from '@/lib/hooks/use-direction';
import { useTranslation } from '@/lib/hooks/use-translation';
import { FormField } from './FormField';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;
const INPUT_KINDS = {
  text: {},
  email: { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM_INPUT, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM_INPUT, autoComplete: 'new-password' },
  digits: { ...VERBATIM_INPUT, inputMode: 'numeric', autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Shown when the schema rejects the value. An error of type `server` shows its own message. */
  invalidMessage: string;
  kind?: keyof typeof INPUT_KINDS;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  invalidMessage,
  kind = 'text',
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const direction = useDirection();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';
  return (
    <FormField
      label={label}
      hint={hint}
      error={error && (error.type === 'server' ? error.message : invalidMessage)}
    >
      <View
        className={clsx(
          'flex-row items-center rounded-md border bg-card',
          error ? 'border-danger-border' : 'border-input-border',
        )}
      >
        <TextInput
          {...INPUT_KINDS[kind]}
          secureTextEntry={isPassword && !isRevealed}
          {...inputProps}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          aria-label={label}
          aria-invalid={Boolean(error)}
          className="min-h-touch min-w-0 flex-1 rounded-md px-4 py-2 font-regular text-body text-foreground"
          // Unlike Text, a native TextInput does not mirror `textAlign`.
          style={{
            textAlign: direction === 'rtl' ? 'right' : 'left',
            writingDirection: kind === 'text' ? 'auto' : 'ltr',
          }}
        />
        {isPassword && (
          <IconButton
            variant="link"
            icon={isRevealed ? IconEyeOff : IconEye}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FormField>
  );
}
