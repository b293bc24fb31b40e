import clsx from 'clsx';
import type { Ref, SyntheticEvent } from 'react';
import { Platform, Pressable, View, type ViewProps } from 'react-native';
import { toDomProps } from './dom-props';

export interface TouchableProps extends ViewProps {
  ref?: Ref<View>;
  disabled?: boolean;
  onPress?(): unknown;
  onPressIn?(): void;
}

/** The base of everything tappable: a button role and a visible pressed state. */
export function Touchable({
  className,
  role = 'button',
  onPress,
  onPressIn,
  disabled,
  ...ownProps
}: TouchableProps) {
  const props = {
    ...ownProps,
    className: clsx('active:opacity-70 web:cursor-pointer web:touch-manipulation web:select-none', className),
  };
  if (Platform.OS !== 'web' || role !== 'button')
    return <Pressable {...props} role={role} onPress={onPress} onPressIn={onPressIn} disabled={disabled} />;

  // Pressable would re-render on every hover, focus and press.
  function onClick(event: SyntheticEvent) {
    event.stopPropagation();
    if (!disabled) onPress?.();
  }
  const handlers = { onClick, onPointerDown: disabled ? undefined : onPressIn };
  const domProps = toDomProps(props, 'view');
  return domProps ? (
    <button
      {...domProps}
      type="button"
      disabled={disabled}
      aria-disabled={disabled || undefined}
      {...handlers}
    />
  ) : (
    <View {...props} {...handlers} role={role} aria-disabled={disabled} />
  );
}
