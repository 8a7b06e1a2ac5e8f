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
import { oncePerTap } from './doubleTap';

/** The parts of whatever each keystroke draws by the dozen. They take only what the web's twin can do cheaply. */

export interface LeanViewProps {
  style?: StyleProp<ViewStyle>;
  'aria-hidden'?: boolean;
  children: ReactNode;
}

export interface LeanTextProps {
  style: StyleProp<TextStyle>;
  numberOfLines?: number;
  role?: 'heading' | 'status';
  'aria-level'?: number;
  /** On the web, a size given in points never scales. */
  allowFontScaling?: false;
  children: ReactNode;
}

export interface LeanPressableProps extends Omit<LeanViewProps, 'aria-hidden'> {
  id?: string;
  'aria-label'?: string;
  'aria-current'?: true;
  /** For the web alone. */
  tabIndex?: 0 | -1;
  onPress: () => void;
}

export const LeanView: (props: LeanViewProps) => ReactNode = (props) => <View {...props} />;
export const LeanText: (props: LeanTextProps) => ReactNode = (props) => <Text {...props} />;
/** A part of a `LeanText`. */
export const LeanSpan: (props: Pick<LeanTextProps, 'style' | 'children'>) => ReactNode = LeanText;

/** A row that scrolls sideways. */
export function LeanScrollRow({ style, children }: LeanViewProps): ReactElement {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={style}>
      {children}
    </ScrollView>
  );
}

export function LeanPressable({
  style,
  tabIndex,
  onPress,
  ...props
}: LeanPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={oncePerTap(onPress)}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
      {...props}
    />
  );
}
