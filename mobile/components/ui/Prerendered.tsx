import clsx from 'clsx';
import type { ViewProps } from 'react-native';
import { View } from './View';

/** Keeps its children mounted while hidden, so showing them needs no render. A browser also keeps their layout. */
export function Prerendered({ isVisible, className, ...props }: ViewProps & { isVisible: boolean }) {
  return (
    <View
      {...props}
      className={clsx(
        className,
        isVisible ? 'flex' : 'native:hidden web:absolute web:[content-visibility:hidden]',
      )}
    />
  );
}
