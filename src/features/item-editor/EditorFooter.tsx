import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { parseDraftStock } from '@/domain/itemForm';
import { spacing } from '@/theme/metrics';
import { useIsTextEnlarged } from '@/theme/theme';

import type { Draft } from './draft';
import { LiveSummary } from './LiveSummary';
import type { EditorActions } from './useEditorActions';
import type { ItemForm } from './useItemForm';

interface EditorFooterProps {
  draft: Draft;
  itemForm: ItemForm;
  actions: EditorActions;
}

export function EditorFooter({ draft, itemForm, actions }: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const { values, context } = itemForm;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isTextEnlarged = useIsTextEnlarged();
  const saveButton = (
    <Button label={t('common.save')} onPress={actions.saveAndLeave} style={styles.saveButton} />
  );

  // The full footer and the keyboard would leave no room for the focused field.
  if (isKeyboardVisible && isTextEnlarged) return saveButton;
  return (
    <>
      {draft.savedMessage !== undefined && values.name === '' && (
        <View style={styles.confirmation}>
          <Badge icon="checkmark-circle" color="success" label={draft.savedMessage} />
        </View>
      )}
      <LiveSummary itemId={draft.itemId} stock={parseDraftStock(values, context)} />
      <View style={styles.buttons}>
        {!draft.storedItem && (
          <Button
            variant="secondary"
            label={t('editor.saveAndAddNext')}
            onPress={actions.saveAndAddNext}
            style={styles.nextButton}
          />
        )}
        {saveButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  confirmation: { flexDirection: 'row' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  nextButton: { flexGrow: 1, maxWidth: '100%' },
  saveButton: { flexGrow: 4 },
});
