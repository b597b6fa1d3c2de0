import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FormTextField } from '@/components/form/FormTextField';
import { useRecordForm } from '@/components/hooks/useRecordForm';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { findByRouteId } from '@/components/navigation';
import { createTrimmedField } from '@/domain/formFields';
import {
  CHECKLIST_SECTIONS,
  checklistEntrySchema,
  LIMITS,
  type ChecklistEntry,
  type ChecklistSection,
} from '@/domain/schemas';
import { useServices, useStores } from '@/stores/AppProvider';
import { useChecklistEntries } from '@/stores/selectors';

interface EntryFormProps {
  entry: ChecklistEntry | undefined;
  section: ChecklistSection;
}

const formSchema = v.object({ label: createTrimmedField(checklistEntrySchema.entries.labelKey) });

/** Edits the custom entry `entryId`, or adds one to `section`. */
export function ChecklistEntryScreen(): ReactElement {
  const params = useLocalSearchParams<{ entryId?: string; section?: string }>();
  const customEntries = useChecklistEntries().filter(({ custom }) => custom);
  // Read once, so that the form outlives the deletion while the screen slides out.
  const [entry] = useState(findByRouteId(customEntries, params.entryId));
  const section = entry?.section ?? CHECKLIST_SECTIONS.find((name) => name === params.section);
  return section ? <EntryForm entry={entry} section={section} /> : <NotFoundScreen />;
}

function EntryForm({ entry, section }: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const { addEntry, updateEntry, deleteEntry } = useStores().checklist.getState();
  const [newEntryId] = useState(useServices().createId);
  const { form, submitForm, deleteAndLeave } = useRecordForm({
    schema: formSchema,
    defaultValues: { label: entry?.labelKey ?? '' },
    onSave: ({ label }) =>
      entry ? updateEntry(entry.id, { labelKey: label }) : addEntry(newEntryId, section, label),
  });

  function requestDeletion({ id, labelKey }: ChecklistEntry): void {
    deleteAndLeave({
      title: t('common.deleteTitle', { name: labelKey }),
      body: t('checklist.deleteBody'),
      deleteRecord: () => deleteEntry(id),
    });
  }

  return (
    <EditorScreen
      title={entry ? t('checklist.editTitle') : t('checklist.newTitle')}
      onSave={submitForm}
      deleteAction={
        entry && { label: t('checklist.delete'), onPress: () => requestDeletion(entry) }
      }
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('common.name')}
        hint={t('checklist.sectionHint', { section: t(`checklist.section.${section}`) })}
        requiredText={t('validation.nameRequired')}
        errorText={t('validation.maxLength', { max: LIMITS.checklistLabelLength })}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </EditorScreen>
  );
}
