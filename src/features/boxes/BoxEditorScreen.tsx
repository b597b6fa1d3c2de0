import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FormTextField } from '@/components/form/FormTextField';
import { useRecordForm } from '@/components/hooks/useRecordForm';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { findByRouteId } from '@/components/navigation';
import { createTrimmedField } from '@/domain/formFields';
import { boxSchema, LIMITS, type Box } from '@/domain/schemas';
import { useServices, useStores } from '@/stores/AppProvider';
import { useBoxes } from '@/stores/selectors';

const formSchema = v.object({
  name: createTrimmedField(boxSchema.entries.name),
  location: createTrimmedField(boxSchema.entries.location),
  note: boxSchema.entries.note,
});

export function BoxEditorScreen(): ReactElement {
  const { boxId } = useLocalSearchParams<{ boxId?: string }>();
  // Read once, so that the form outlives the deletion while the screen slides out.
  const [box] = useState(findByRouteId(useBoxes(), boxId));
  return boxId !== undefined && !box ? <NotFoundScreen /> : <BoxForm box={box} />;
}

function BoxForm({ box }: { box: Box | undefined }): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { inventory } = useStores();
  const [boxId] = useState(() => box?.id ?? createId());
  const { form, submitForm, deleteAndLeave } = useRecordForm({
    schema: formSchema,
    defaultValues: { name: box?.name ?? '', location: box?.location ?? '', note: box?.note ?? '' },
    onSave: (fields) => inventory.getState().saveBox(boxId, fields),
  });

  function requestDeletion({ name }: Box): void {
    const { items, deleteBox } = inventory.getState();
    const count = items.filter((item) => item.boxId === boxId).length;
    deleteAndLeave({
      title: t('common.deleteTitle', { name }),
      body: count === 0 ? t('boxes.deleteEmptyBody') : t('boxes.deleteBody', { count }),
      deleteRecord: () => deleteBox(boxId),
      navigate: () => router.dismissTo('/boxes'),
    });
  }

  return (
    <EditorScreen
      title={box ? t('boxes.editTitle') : t('boxes.new')}
      onSave={submitForm}
      deleteAction={box && { label: t('boxes.delete'), onPress: () => requestDeletion(box) }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={t('boxes.namePlaceholder')}
        requiredText={t('validation.nameRequired')}
        errorText={t('validation.maxLength', { max: LIMITS.boxNameLength })}
        autoFocus={!box}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('location')}
      />
      <FormTextField
        control={form.control}
        name="location"
        label={t('boxes.location')}
        placeholder={t('boxes.locationPlaceholder')}
        errorText={t('validation.maxLength', { max: LIMITS.locationLength })}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('common.note')}
        errorText={t('validation.maxLength', { max: LIMITS.noteLength })}
        multiline
      />
    </EditorScreen>
  );
}
