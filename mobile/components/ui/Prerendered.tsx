import clsx from 'clsx';
import { View, type ViewProps } from './View';

/** Phones, and browsers without `content-visibility` such as Safari 17, use `display: none`. */
const HIDDEN_CLASSES =
  'hidden web:absolute web:[content-visibility:hidden] web:supports-[content-visibility:hidden]:flex';

/** Keeps its children mounted while hidden, so showing them needs no render. A browser also keeps their layout. */
export function Prerendered({ isVisible, className, ...props }: ViewProps & { isVisible: boolean }) {
  return <View {...props} className={clsx(className, isVisible ? 'flex' : HIDDEN_CLASSES)} />;
}
