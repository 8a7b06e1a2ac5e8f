import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { oncePerTap } from './doubleTap';
import type { LeanViewProps, LeanTextProps, LeanPressableProps } from './lean';

/**
 * react-native-web's View and Text each sift some 150 props and run half a dozen hooks, which was
 * half of a keystroke's render. These go straight to the page, with its StyleSheet for their classes.
 */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

function styled(...styles: unknown[]): { className: string; style?: CSSProperties } {
  const [className, style] = resolve(styles);
  return { className, style: style ?? undefined };
}

export function LeanView({ style, ...props }: LeanViewProps): ReactElement {
  return <div {...styled(base.box, style)} {...props} />;
}

export function LeanText({
  style,
  numberOfLines,
  allowFontScaling,
  ...props
}: LeanTextProps): ReactElement {
  const limit =
    numberOfLines &&
    (numberOfLines === 1 ? base.oneLine : [base.someLines, { WebkitLineClamp: numberOfLines }]);
  return <div dir="auto" {...styled(limit, style)} {...props} />;
}

export function LeanSpan({ style, children }: LeanTextProps): ReactElement {
  return <span {...styled(style)}>{children}</span>;
}

export function LeanScrollRow({ style, children }: LeanViewProps): ReactElement {
  return <div {...styled(base.box, base.strip, style)}>{children}</div>;
}

export function LeanPressable({ style, onPress, ...props }: LeanPressableProps): ReactElement {
  const [isPressed, setPressed] = useState(false);
  const release = () => setPressed(false);
  return (
    <button
      type="button"
      onClick={oncePerTap(onPress)}
      onPointerDown={() => setPressed(true)}
      onPointerUp={release}
      onPointerLeave={release}
      {...styled(base.box, base.button, style, isPressed && base.pressed)}
      {...props}
    />
  );
}

const base = StyleSheet.create({
  box: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    position: 'relative',
    boxSizing: 'border-box',
    minWidth: 0,
  },
  button: {
    padding: 0,
    borderWidth: 0,
    borderStyle: 'solid',
    textAlign: 'left',
    cursor: 'pointer',
  },
  strip: { flexDirection: 'row', overflowX: 'auto', scrollbarWidth: 'thin' },
  pressed: { opacity: 0.65 },
  oneLine: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  someLines: {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    overflow: 'hidden',
    overflowWrap: 'anywhere',
  },
} as unknown as Record<string, TextStyle>);
