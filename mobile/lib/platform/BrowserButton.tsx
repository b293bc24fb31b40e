import { useDomProps } from '@/components/ui/dom-props';
import type { TouchableProps } from '@/components/ui/Touchable';

/** react-native-web's Pressable would re-render on every hover, focus and press. */
export function BrowserButton({ onPressIn, disabled, isKey, ...props }: TouchableProps) {
  return (
    <button
      {...useDomProps(props, 'view')}
      type="button"
      disabled={disabled}
      aria-disabled={disabled || undefined}
      data-key={isKey || undefined}
      onPointerDown={disabled ? undefined : onPressIn}
    />
  );
}
