import clsx from 'clsx';
import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';

export type TouchableProps = ViewProps & Pick<PressableProps, 'onPress' | 'disabled'> & { ref?: Ref<View> };

/** The base of everything tappable: a button role and a visible pressed state. */
export function Touchable({ className, role = 'button', onPress, disabled, ...props }: TouchableProps) {
  const classes = clsx(
    'active:opacity-70 web:cursor-pointer web:touch-manipulation web:select-none',
    className,
  );
  if (Platform.OS !== 'web' || role !== 'button')
    return <Pressable {...props} role={role} onPress={onPress} disabled={disabled} className={classes} />;

  // In a browser this view is a <button>. Pressable would re-render on every hover, focus and press.
  function onClick(event: GestureResponderEvent) {
    event.stopPropagation();
    if (!disabled) onPress?.(event);
  }
  return (
    <View {...props} {...{ onClick }} role={role} aria-disabled={disabled ?? undefined} className={classes} />
  );
}
