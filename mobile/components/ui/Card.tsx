import clsx from 'clsx';
import type { ViewProps } from 'react-native';
import { View } from './View';

export function Card({ className, ...props }: ViewProps) {
  return <View {...props} className={clsx('rounded-xl bg-card p-4', className)} />;
}
