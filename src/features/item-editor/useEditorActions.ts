import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/hooks/useConfirmation';
import { useLeaveGuard } from '@/components/hooks/useLeaveGuard';
import { useTaskRunner } from '@/components/hooks/useTaskRunner';
import { useItemActions } from '@/components/items/useItemActions';
import { createBatchValues, createEmptyFormValues } from '@/domain/itemForm';
import { findById } from '@/domain/records';
import type { Item, ItemFields } from '@/domain/schemas';
import { useServices, useStores } from '@/stores/AppProvider';

import type { Draft, NewDraft } from './draft';
import type { ItemForm } from './useItemForm';

export interface EditorActions {
  saveAndLeave(): void;
  saveAndAddNext(): void;
  startBatch(item: Item): void;
  deleteAndLeave(item: Item): void;
}

export function useEditorActions(
  draft: Draft,
  { form, context, scan }: ItemForm,
  onStartDraft: (draft: NewDraft) => void,
): EditorActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { inventory, reminders, feedback } = useStores();
  const { leaveScreen, confirmDiscard } = useLeaveGuard(form.formState.isDirty);
  const { runTask } = useTaskRunner();
  const requestConfirmation = useConfirmation();
  const { deleteItem } = useItemActions();

  // The blank form after "Save, add next" has nothing to save, and no errors to show.
  const isBlankFollowUp = draft.savedMessage !== undefined && !form.formState.isDirty;

  function submitForm(onSaved: (fields: ItemFields) => void): void {
    const saveItem = form.handleSubmit(async (fields) => {
      const hadDatedItem = inventory.getState().items.some((item) => item.bestBefore !== null);
      await inventory.getState().saveItem(draft.itemId, fields);
      haptics.playSuccess();
      if (!hadDatedItem && fields.bestBefore !== null)
        void reminders.getState().requestPermission();
      onSaved(fields);
    });
    runTask('save', saveItem);
  }

  return {
    saveAndLeave() {
      if (isBlankFollowUp) return leaveScreen();
      submitForm(({ name }) => {
        feedback.getState().showMessage({ text: t('item.saved', { name }) });
        leaveScreen();
      });
    },

    saveAndAddNext() {
      if (isBlankFollowUp) return;
      submitForm(({ name, category, boxId }) => {
        const box = findById(inventory.getState().boxes, boxId);
        onStartDraft({
          values: createEmptyFormValues(category, boxId),
          focusedField: 'name',
          startsWithScanner: scan !== null,
          savedMessage: box
            ? t('item.savedInBox', { name, box: box.name })
            : t('item.saved', { name }),
        });
      });
    },

    startBatch: (item) =>
      runTask('save', async () => {
        if (!(await confirmDiscard())) return;
        onStartDraft({ values: createBatchValues(item, context.locale), focusedField: 'quantity' });
      }),

    deleteAndLeave: (item) =>
      runTask('save', async () => {
        const title = t('common.deleteTitle', { name: item.name });
        if (!(await requestConfirmation({ title, body: t('editor.deleteBody') }))) return;
        await deleteItem(item);
        leaveScreen();
      }),
  };
}
