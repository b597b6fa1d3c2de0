import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceDialog } from '@/components/form/ChoiceDialog';
import { Field, useFieldStyles } from '@/components/form/Field';
import { createBoxChoices } from '@/components/items/boxChoices';
import { openBoxEditor } from '@/components/navigation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { findById } from '@/domain/records';
import { useStores } from '@/stores/AppProvider';
import { useBoxes } from '@/stores/selectors';

import type { ItemFieldProps } from './ItemTextField';

export function BoxField({ itemForm }: ItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { inventory } = useStores();
  const boxes = useBoxes();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { boxId } = itemForm.values;
  const boxName = findById(boxes, boxId)?.name ?? t('boxes.unassigned');

  // While this form is mounted, a box can only be added through its "New box" button.
  const selectAddedBox = useEffectEvent((addedBoxId: string) =>
    itemForm.updateValues({ boxId: addedBoxId }),
  );
  useEffect(
    () =>
      inventory.subscribe((state, previousState) => {
        const addedBox = state.boxes[previousState.boxes.length];
        if (addedBox) selectAddedBox(addedBox.id);
      }),
    [inventory],
  );

  function addBox(): void {
    setIsDialogOpen(false);
    openBoxEditor();
  }

  return (
    <Field label={t('boxes.box')}>
      <Touchable
        aria-label={`${t('boxes.box')}: ${boxName}`}
        onPress={() => setIsDialogOpen(true)}
        style={[fieldStyles.frame, fieldStyles.paddedFrame]}
      >
        <Icon name="cube-outline" />
        <AppText variant="input" style={styles.name}>
          {boxName}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isDialogOpen && (
        <ChoiceDialog
          title={t('editor.chooseBox')}
          choices={createBoxChoices(boxes, t)}
          selectedValue={boxId}
          extraAction={<Button label={t('boxes.new')} onPress={addBox} />}
          onSelect={(selectedBoxId) => itemForm.updateValues({ boxId: selectedBoxId })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
