import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.frame, styles.padded, style]}>{children}</View>;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Touchable {...props} style={[styles.frame, styles.padded, style]} />;
}

/** A card whose children are rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.frame, styles.clipped]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.outlineVariant },
}));
