import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut' | 'onLongPress' | 'disabled'
> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button whose press feedback is clipped to its own shape. */
export function Touchable({ onPress, children, ...props }: TouchableProps): ReactElement {
  return (
    <TouchableRipple borderless role="button" onPress={() => onPress()} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
