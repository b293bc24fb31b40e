import clsx from 'clsx';
import { memo } from 'react';
import { ActivityIndicator } from 'react-native';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { BUTTON_VARIANTS, type ButtonVariant } from './button-variants';
import { Icon, type TablerIcon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: TablerIcon;
  isDirectional?: boolean;
  isPill?: boolean;
  isLoading?: boolean;
}

export const Button = memo(function Button({
  label,
  variant = 'primary',
  icon,
  isDirectional,
  isPill,
  isLoading,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const colors = useThemeColors();
  const { className: variantClassName, color } = BUTTON_VARIANTS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      {...props}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      className={clsx(
        'min-h-touch max-w-full flex-row items-center justify-center gap-2 border px-3 py-1',
        isPill ? 'rounded-2xl' : 'rounded-lg',
        variantClassName,
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={24} isDirectional={isDirectional} />
      )}
      <Text variant="label" color={color} isCentered className="shrink">
        {label}
      </Text>
    </Touchable>
  );
});
