import clsx from 'clsx';
import { View, type ViewProps } from './View';

export function Card({ className, ...props }: ViewProps) {
  return <View {...props} className={clsx('rounded-xl bg-card p-4', className)} />;
}
