import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { ItemRow, type ItemRowProps } from './ItemRow';
import { useItemActions } from './useItemActions';

interface SwipeableItemRowProps extends ItemRowProps {
  /** The first and last rows of a group round its corners, so that the rows form one card. */
  isFirst: boolean;
  isLast: boolean;
}

const DELETE_THRESHOLD = 88;

/** Larger than any screen, so a swipe to the right is left to the iOS back gesture. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

export const SwipeableItemRow = memo(function SwipeableItemRow({
  isFirst,
  isLast,
  ...rowProps
}: SwipeableItemRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const { deleteItem } = useItemActions();
  const reportFailure = useFailureReporter();
  const { item } = rowProps;

  // The list recycles this view for other items.
  useEffect(() => swipeableRef.current?.reset(), [item.id]);

  // reset() moves the row back at once; only close() makes it accept taps again.
  function restoreRow(): void {
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }

  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      <Swipeable
        ref={swipeableRef}
        rightThreshold={DELETE_THRESHOLD}
        dragOffsetFromLeftEdge={UNREACHABLE_DRAG_OFFSET}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableWillOpen={() => reportFailure(deleteItem(item).finally(restoreRow))}
      >
        <ItemRow {...rowProps} isDisabled={isSwiping} />
      </Swipeable>
    </View>
  );
});

function renderDeleteAction(): ReactElement {
  return <DeleteAction />;
}

function DeleteAction(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.deleteAction}>
      <Icon name="trash" color="onDestructive" />
      <AppText variant="secondaryStrong" color="onDestructive">
        {t('common.delete')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outlineVariant,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  deleteAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: spacing.lg,
    backgroundColor: colors.destructive,
  },
}));
