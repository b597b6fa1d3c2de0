import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { AppText } from '@/components/ui/AppText';
import { minHeight, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={useFieldStyles().field}>
      <AppText variant="secondary">{label}</AppText>
      {children}
      {error !== undefined && (
        <AppText variant="secondary" color="error" role="alert">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: minHeight.touchTarget + 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // An outline thickens the border without moving the content.
  focusedFrame: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalidFrame: {
    borderColor: colors.error,
    outlineColor: colors.error,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  paddedFrame: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.sm },
}));
