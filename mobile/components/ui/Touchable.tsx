import clsx from 'clsx';
import { usePlatform } from '@/lib/platform/adapters';
import type { ViewProps } from './View';

export interface TouchableProps extends ViewProps {
  disabled?: boolean;
  /** Of overlapping presses only the first to be released acts, except on keys, which two thumbs type on. */
  isKey?: boolean;
  onPress?(): unknown;
  onPressIn?(): void;
}

/** The base of everything tappable: a button role, a visible pressed state and the double-tap guard. */
export function Touchable({ className, role = 'button', ...props }: TouchableProps) {
  const { Button } = usePlatform();
  return (
    <Button
      {...props}
      role={role}
      className={clsx(
        'active:opacity-70 web:cursor-pointer web:touch-manipulation web:select-none',
        className,
      )}
    />
  );
}
