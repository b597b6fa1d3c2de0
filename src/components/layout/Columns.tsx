import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';
import { useIsTextEnlarged } from '@/theme/theme';

interface ColumnsProps {
  children: ReactNode;
  /** Relative widths, by child index. Equal by default. */
  weights?: number[];
}

/** Lays its children out side by side, or stacked when text is enlarged. */
export function Columns({ children, weights }: ColumnsProps): ReactElement {
  const isStacked = useIsTextEnlarged();
  const columns = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {columns.map((column, index) => (
        <View key={column.key} style={!isStacked && { flex: weights?.[index] ?? 1 }}>
          {column}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
});
