import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

export interface TouchableProps extends Omit<
  TouchableRippleProps,
  'style' | 'children' | 'onPress' | 'ref'
> {
  onPress: () => void;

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
