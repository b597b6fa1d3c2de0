import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FormTextField } from '@/components/form/FormTextField';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useRecordForm } from '@/components/hooks/useRecordForm';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { findByRouteId } from '@/components/navigation';
import { DEFAULT_DAILY_KCAL } from '@/domain/defaults';
import { createNumberField, createTrimmedField } from '@/domain/formFields';
import { parseNumberInput } from '@/domain/numberInput';
import { LIMITS, MEMBER_TYPES, memberSchema, type Member, type MemberType } from '@/domain/schemas';
import { useStores } from '@/stores/AppProvider';
import { useMembers, useSetting } from '@/stores/selectors';

export function MemberEditorScreen(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  // Read once, so that the form outlives the deletion while the screen slides out.
  const [member] = useState(findByRouteId(useMembers(), memberId));
  return member ? <MemberForm member={member} /> : <NotFoundScreen />;
}

function MemberForm({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('language');
  const { updateMember, deleteMember } = useStores().members.getState();
  const { form, submitForm, deleteAndLeave } = useRecordForm({
    schema: v.object({
      name: createTrimmedField(memberSchema.entries.name),
      type: memberSchema.entries.type,
      dailyKcal: createNumberField(memberSchema.entries.dailyKcal, language),
    }),
    defaultValues: { name: member.name, type: member.type, dailyKcal: String(member.dailyKcal) },
    onSave: (fields) => updateMember(member.id, fields),
  });
  const type = useWatch({ control: form.control, name: 'type' });

  function changeType(nextType: MemberType): void {
    if (parseNumberInput(form.getValues('dailyKcal'), language) === DEFAULT_DAILY_KCAL[type]) {
      form.setValue('dailyKcal', String(DEFAULT_DAILY_KCAL[nextType]), { shouldDirty: true });
    }
    form.setValue('type', nextType, { shouldDirty: true });
  }

  function requestDeletion(): void {
    deleteAndLeave({
      title: t('common.deleteTitle', { name: member.name }),
      body: t('household.deleteBody'),
      deleteRecord: () => deleteMember(member.id),
    });
  }

  return (
    <EditorScreen
      title={t('household.editTitle')}
      onSave={submitForm}
      deleteAction={{ label: t('household.delete'), onPress: requestDeletion }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
        requiredText={t('validation.nameRequired')}
        errorText={t('validation.maxLength', { max: LIMITS.memberNameLength })}
        autoCapitalize="words"
        selectTextOnFocus
      />
      <SegmentedControl
        label={t('household.typeLabel')}
        segments={MEMBER_TYPES.map((value) => ({ value, label: t(`household.type.${value}`) }))}
        selectedValue={type}
        onSelect={changeType}
      />
      <FormTextField
        control={form.control}
        name="dailyKcal"
        label={t('household.dailyKcal')}
        hint={t('household.dailyKcalHint', DEFAULT_DAILY_KCAL)}
        errorText={t('validation.integer', LIMITS.dailyKcal)}
        suffix="kcal"
        inputMode="numeric"
        selectTextOnFocus
      />
    </EditorScreen>
  );
}
