import clsx from 'clsx';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type RefObject,
} from 'react';
import { StyleSheet, type StyleProp } from 'react-native';
import type { ViewProps } from './View';

/** The other props of `ViewProps` and `TextProps` concern only phones. */
const DOM_PROP_PATTERN = /^(aria-|data-|(children|dir|lang|onKeyDown|role|tabIndex|translate)$)/;

const CSS_PROPERTY_NAMES: Record<string, string> = {
  start: 'insetInlineStart',
  end: 'insetInlineEnd',
  marginStart: 'marginInlineStart',
  marginEnd: 'marginInlineEnd',
  marginHorizontal: 'marginInline',
  marginVertical: 'marginBlock',
  paddingStart: 'paddingInlineStart',
  paddingEnd: 'paddingInlineEnd',
  paddingHorizontal: 'paddingInline',
  paddingVertical: 'paddingBlock',
};

function toCssValue(name: string, value: unknown): unknown {
  if (typeof value === 'number' && /^(lineHeight|translate)/.test(name)) return `${value}px`;
  if (name !== 'transform' || !Array.isArray(value)) return value;
  return value
    .flatMap(Object.entries)
    .map(([operation, operand]) => `${operation}(${toCssValue(operation, operand)})`)
    .join(' ');
}

function toDomStyle(style: StyleProp<object>): CSSProperties {
  return Object.fromEntries(
    Object.entries(StyleSheet.flatten(style)).map(([name, value]) => [
      CSS_PROPERTY_NAMES[name] ?? name,
      toCssValue(name, value),
    ]),
  );
}

function useLayoutEvents(elementRef: RefObject<HTMLElement | null>, onLayout: ViewProps['onLayout']): void {
  const reportLayout = useEffectEvent(({ offsetLeft, offsetTop, offsetWidth, offsetHeight }: HTMLElement) =>
    onLayout?.({
      nativeEvent: { layout: { x: offsetLeft, y: offsetTop, width: offsetWidth, height: offsetHeight } },
    }),
  );
  const isObserved = onLayout !== undefined;
  useEffect(() => {
    const element = elementRef.current;
    if (!isObserved || !element) return;
    const observer = new ResizeObserver(() => reportLayout(element));
    observer.observe(element);
    return () => observer.disconnect();
  }, [elementRef, isObserved]);
}

interface ElementProps extends Omit<ViewProps, 'style'> {
  style?: StyleProp<object>;
  onPress?(): unknown;
}

/**
 * Converts React Native props for a plain DOM element, which renders several times faster than a
 * react-native-web component.
 */
export function useDomProps(
  { ref, onLayout, style, className, testID, onPress, ...props }: ElementProps,
  resetClassName: 'view' | 'text',
): Record<string, unknown> {
  const elementRef = useRef<HTMLElement>(null);
  useImperativeHandle(ref, () => elementRef.current as HTMLElement, []);
  useLayoutEvents(elementRef, onLayout);
  function handleClick(event: Event) {
    event.stopPropagation();
    onPress?.();
  }
  return {
    ...Object.fromEntries(Object.entries(props).filter(([name]) => DOM_PROP_PATTERN.test(name))),
    ref: elementRef,
    className: clsx(resetClassName, className),
    style: style ? toDomStyle(style) : undefined,
    onClick: onPress && handleClick,
    'data-testid': testID,
  };
}
