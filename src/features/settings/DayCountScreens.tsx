import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FormTextField } from '@/components/form/FormTextField';
import { useRecordForm } from '@/components/hooks/useRecordForm';
import { NeedCard } from '@/components/household/NeedCard';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { createNumberField } from '@/domain/formFields';
import { LIMITS, settingsSchema } from '@/domain/schemas';
import { useStores } from '@/stores/AppProvider';
import { useSetting } from '@/stores/selectors';

interface DayCountEditorProps {
  setting: 'targetDays' | 'warnDays';
  shortcuts: number[];
}

export function TargetScreen(): ReactElement {
  return <DayCountEditor setting="targetDays" shortcuts={[3, 5, 7, 10, 14]} />;
}

export function WarningWindowScreen(): ReactElement {
  return <DayCountEditor setting="warnDays" shortcuts={[7, 14, 30, 60, 90]} />;
}

function DayCountEditor({ setting, shortcuts }: DayCountEditorProps): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useStores().settings.getState();
  const dayCountSchema = createNumberField(settingsSchema.entries[setting], useSetting('language'));
  const { form, submitForm } = useRecordForm({
    schema: v.object({ dayCount: dayCountSchema }),
    defaultValues: { dayCount: String(useSetting(setting)) },
    onSave: ({ dayCount }) => updateSettings({ [setting]: dayCount }),
  });
  const result = v.safeParse(dayCountSchema, useWatch({ control: form.control, name: 'dayCount' }));

  return (
    <EditorScreen title={t(`settings.${setting}.title`)} onSave={submitForm}>
      <AppText color="onSurfaceVariant">{t(`settings.${setting}.body`)}</AppText>
      <FormTextField
        control={form.control}
        name="dayCount"
        label={t(`settings.${setting}.label`)}
        errorText={t('validation.integer', LIMITS[setting])}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChipGroup>
        {shortcuts.map((count) => (
          <Chip
            key={count}
            label={t('supply.days', { count })}
            isSelected={result.output === count}
            onPress={() =>
              form.setValue('dayCount', String(count), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </ChipGroup>
      {setting === 'targetDays' && result.success && <NeedCard dayCount={result.output} />}
    </EditorScreen>
  );
}
