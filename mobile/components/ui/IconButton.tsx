import clsx from 'clsx';
import { memo } from 'react';
import type { ButtonProps } from './Button';
import { BUTTON_VARIANTS } from './button-variants';
import { Icon, type TablerIcon } from './Icon';
import { Touchable } from './Touchable';

export type IconButtonProps = Omit<ButtonProps, 'isLoading'> & { icon: TablerIcon };

/** A round button whose `label` is for screen readers. */
export const IconButton = memo(function IconButton({
  icon,
  label,
  variant = 'outline',
  isDirectional,
  isPill,
  className,
  ...props
}: IconButtonProps) {
  const { className: variantClassName, color } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-label={label}
      className={clsx(
        'min-h-touch min-w-touch items-center justify-center rounded-full border',
        variantClassName,
        props.disabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} color={color} isDirectional={isDirectional} />
    </Touchable>
  );
});
