import clsx from 'clsx';

const DOM_PROP_PATTERN = /^(aria-|(children|dir|role|tabIndex)$)/;
const NATIVE_ONLY_PROPS = new Set([
  'accessibilityState',
  'accessible',
  'collapsable',
  'maxFontSizeMultiplier',
  'onAccessibilityEscape',
]);

/**
 * Converts React Native `props` for a plain DOM element, which renders several times faster than a
 * react-native-web component. Returns undefined if a prop, such as `style`, `ref` or `onLayout`, needs
 * that component. Only the keys decide, so a changed value never remounts an element.
 */
export function toDomProps(
  { className, testID, ...props }: { className?: string; testID?: string },
  resetClassName: 'view' | 'text',
) {
  const domProps: Record<string, unknown> = {
    className: clsx(resetClassName, className),
    'data-testid': testID,
  };
  for (const [name, value] of Object.entries(props)) {
    if (DOM_PROP_PATTERN.test(name)) domProps[name] = value;
    else if (!NATIVE_ONLY_PROPS.has(name)) return undefined;
  }
  return domProps;
}
