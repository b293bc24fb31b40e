import clsx from 'clsx';
import { Platform } from 'react-native';
import { BUTTON_VARIANTS } from '@/components/ui/button-variants';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

/** A round on/off button. On differs by border width as well as colour. */
export function ToggleButton({ isOn, label, ...props }: TouchableProps & { isOn: boolean; label: string }) {
  // React Native has no `aria-pressed`, and in the browser the Space key activates only buttons.
  const stateProps =
    Platform.OS === 'web' ? { 'aria-pressed': isOn } : ({ role: 'switch', 'aria-checked': isOn } as const);
  return (
    <Touchable
      {...props}
      {...stateProps}
      aria-label={label}
      className={clsx(
        'min-h-touch min-w-touch items-center justify-center rounded-full',
        isOn ? 'border-[3px]' : 'border',
        BUTTON_VARIANTS[isOn ? 'gold' : 'outline'].className,
        props.disabled && 'opacity-40',
      )}
    />
  );
}
