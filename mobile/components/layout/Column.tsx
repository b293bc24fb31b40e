import clsx from 'clsx';
import { View, type ViewProps } from '@/components/ui/View';

/** The page gutter on a phone, and a centred column on a tablet or desktop. */
export function Column({ className, ...props }: ViewProps) {
  return <View {...props} className={clsx('w-full max-w-content self-center px-4', className)} />;
}
