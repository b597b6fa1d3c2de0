import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChoiceDialog } from '@/components/form/ChoiceDialog';
import { TextBox } from '@/components/form/TextBox';
import { useFormatter } from '@/components/hooks/useFormatter';
import { createBoxChoices } from '@/components/items/boxChoices';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { groupItemsByFlag, type ItemFilter, type ItemFlag } from '@/domain/itemFilter';
import { useStores } from '@/stores/AppProvider';
import { useBoxes, useItems, useWarningWindow } from '@/stores/selectors';
import { minHeight, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

export function FilterBar({ filter }: { filter: ItemFilter }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { setState: updateFilter } = useStores().itemFilter;
  const items = useItems();
  const boxes = useBoxes();
  const warningWindow = useWarningWindow();
  const flaggedItems = useMemo(
    () => groupItemsByFlag(items, warningWindow),
    [items, warningWindow],
  );
  const [isBoxDialogOpen, setIsBoxDialogOpen] = useState(false);
  const boxChoices = createBoxChoices(boxes, t);

  function renderFlagChip(flag: ItemFlag): ReactElement {
    return (
      <Chip
        label={`${t(`supplies.filter.${flag}`)} ${formatNumber(flaggedItems[flag].length)}`}
        isSelected={filter.flag === flag}
        onPress={() => updateFilter({ flag: filter.flag === flag ? null : flag })}
      />
    );
  }

  const clearButton = filter.query !== '' && (
    <Touchable
      aria-label={t('supplies.clearSearch')}
      onPress={() => updateFilter({ query: '' })}
      style={styles.clearButton}
    >
      <Icon name="close-circle" />
    </Touchable>
  );
  return (
    <View>
      <TextBox
        aria-label={t('supplies.search')}
        placeholder={t('supplies.search')}
        value={filter.query}
        onChangeText={(query) => updateFilter({ query })}
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Icon name="search-outline" />}
        trailing={clearButton}
        frameStyle={styles.searchFrame}
        style={styles.searchInput}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t('supplies.filter.all')}
          isSelected={filter.flag === null && filter.boxId === undefined}
          onPress={() => updateFilter({ flag: null, boxId: undefined })}
        />
        {filter.flag === 'missingKcal' && renderFlagChip('missingKcal')}
        {renderFlagChip('expiring')}
        {renderFlagChip('expired')}
        {boxes.length > 0 && (
          <Chip
            label={boxChoices.find(({ value }) => value === filter.boxId)?.label ?? t('boxes.box')}
            trailingIcon="chevron-down"
            isSelected={filter.boxId !== undefined}
            onPress={() => setIsBoxDialogOpen(true)}
          />
        )}
      </ScrollView>
      {isBoxDialogOpen && (
        <ChoiceDialog
          title={t('supplies.filterByBox')}
          choices={[{ value: undefined, label: t('supplies.allBoxes') }, ...boxChoices]}
          selectedValue={filter.boxId}
          onSelect={(boxId) => updateFilter({ boxId })}
          onClose={() => setIsBoxDialogOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  searchFrame: {
    marginHorizontal: spacing.lg,
    paddingLeft: 14,
    borderColor: colors.outlineVariant,
  },
  searchInput: { paddingLeft: spacing.sm },
  clearButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: minHeight.touchTarget,
    height: minHeight.touchTarget,
    borderRadius: radius.control,
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
