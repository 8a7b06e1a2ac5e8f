import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  Text,
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

/** The parts of whatever each keystroke draws by the dozen. They take only what the web's twin can do cheaply. */

export interface BoxProps {
  style?: StyleProp<ViewStyle>;
  'aria-hidden'?: boolean;
  children: ReactNode;
}

export interface LineProps {
  style: StyleProp<TextStyle>;
  numberOfLines?: number;
  role?: 'heading' | 'status';
  'aria-level'?: number;
  /** On the web, a size given in points never scales. */
  allowFontScaling?: false;
  children: ReactNode;
}

export interface TapProps extends Omit<BoxProps, 'aria-hidden'> {
  id?: string;
  'aria-label'?: string;
  'aria-current'?: true;
  /** For the web alone. */
  tabIndex?: 0 | -1;
  onPress: () => void;
}

export const Box: (props: BoxProps) => ReactNode = (props) => <View {...props} />;
export const Line: (props: LineProps) => ReactNode = (props) => <Text {...props} />;
/** A part of a `Line`. */
export const Span: (props: Pick<LineProps, 'style' | 'children'>) => ReactNode = Line;

/** A row that scrolls sideways. */
export function Strip({ style, children }: BoxProps): ReactElement {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={style}>
      {children}
    </ScrollView>
  );
}

export function Tap({ style, tabIndex, ...props }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
      {...props}
    />
  );
}
