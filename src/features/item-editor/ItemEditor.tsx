import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { FormScreen } from '@/components/layout/FormScreen';
import { StackHeader } from '@/components/layout/ScreenHeader';
import { navigateBack } from '@/components/navigation';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import type { ScanResult } from '@/domain/itemFormChanges';

import type { Draft, NewDraft } from './draft';
import { EditorFooter } from './EditorFooter';
import { AmountFields } from './fields/AmountFields';
import { BestBeforeField } from './fields/BestBeforeField';
import { BoxField } from './fields/BoxField';
import { DetailFields } from './fields/DetailFields';
import { NameField } from './fields/NameField';
import { WaterQuestion } from './fields/NutritionFields';
import { Scanner } from './scanner/Scanner';
import { ScanNotice } from './scanner/ScanNotice';
import { useEditorActions } from './useEditorActions';
import { useItemForm } from './useItemForm';

interface ItemEditorProps {
  draft: Draft;
  onStartDraft: (draft: NewDraft) => void;
}

export function ItemEditor({ draft, onStartDraft }: ItemEditorProps): ReactElement {
  const { t } = useTranslation();
  const itemForm = useItemForm(draft);
  const actions = useEditorActions(draft, itemForm, onStartDraft);
  // Closing the scanner returns to where it was opened from.
  const [scannerOrigin, setScannerOrigin] = useState<'list' | 'form' | null>(
    draft.startsWithScanner ? 'list' : null,
  );
  const { storedItem } = draft;
  useAnnouncement(draft.savedMessage);

  function showForm(scan: ScanResult | null): void {
    if (scan) itemForm.fillFromScan(scan);
    setScannerOrigin(null);
  }

  if (scannerOrigin !== null) {
    return (
      <Scanner
        savedMessage={scannerOrigin === 'list' ? draft.savedMessage : undefined}
        onFinish={showForm}
        onClose={scannerOrigin === 'list' ? navigateBack : () => showForm(null)}
      />
    );
  }

  const header = (
    <StackHeader
      title={storedItem ? t('editor.editTitle') : t('editor.newTitle')}
      dismissKind="close"
      trailing={
        <RoundButton
          icon="barcode-outline"
          label={t('scanner.title')}
          onPress={() => setScannerOrigin('form')}
        />
      }
    />
  );
  return (
    <FormScreen
      header={header}
      footer={<EditorFooter draft={draft} itemForm={itemForm} actions={actions} />}
    >
      <ScanNotice itemForm={itemForm} itemId={draft.itemId} />
      <WaterQuestion itemForm={itemForm} />
      <NameField itemForm={itemForm} offersSuggestions={!storedItem} />
      <AmountFields itemForm={itemForm} />
      <BestBeforeField itemForm={itemForm} />
      <BoxField itemForm={itemForm} />
      <DetailFields itemForm={itemForm} />
      {storedItem && (
        <>
          <Button
            variant="secondary"
            icon="copy-outline"
            label={t('editor.anotherBatch')}
            onPress={() => actions.startBatch(storedItem)}
          />
          <Button
            variant="destructiveText"
            icon="trash-outline"
            label={t('editor.delete')}
            onPress={() => actions.deleteAndLeave(storedItem)}
          />
        </>
      )}
    </FormScreen>
  );
}
