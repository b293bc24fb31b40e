import clsx from 'clsx';
import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export type TouchableProps = PressableProps & { ref?: Ref<View> };

/** The base of everything tappable: a button role and a visible pressed state. */
export function Touchable({ className, ...props }: TouchableProps) {
  return (
    <Pressable role="button" {...props} className={clsx('active:opacity-70 web:select-none', className)} />
  );
}
