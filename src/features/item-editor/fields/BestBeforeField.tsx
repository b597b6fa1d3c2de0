import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTimeDialog } from '@/components/form/DateTimeDialog';
import { useFormatter } from '@/components/hooks/useFormatter';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import {
  addCalendarMonths,
  formatIsoDate,
  parseIsoDate,
  type IsoDate,
} from '@/domain/calendarDate';
import { formatDateInput } from '@/domain/dateInput';
import { isExpired } from '@/domain/expiry';
import { parseBestBefore } from '@/domain/itemForm';
import { minHeight, radius } from '@/theme/metrics';
import { useIsTextEnlarged } from '@/theme/theme';

import { ItemTextField, type ItemFieldProps } from './ItemTextField';

const SHORTCUTS = [
  { key: 'halfYear', monthCount: 6 },
  { key: 'oneYear', monthCount: 12 },
  { key: 'twoYears', monthCount: 24 },
] as const;

export function BestBeforeField({ itemForm }: ItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const isTextEnlarged = useIsTextEnlarged();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { values, context } = itemForm;

  const bestBefore = parseBestBefore(values.bestBefore, context);
  const echo = bestBefore ? formatLongDate(bestBefore) : undefined;
  const isPast = isExpired({ bestBefore }, context.today);
  const hints = [isTextEnlarged && echo, isPast && t('editor.pastDateHint')].filter(Boolean);

  function setDate(date: IsoDate): void {
    itemForm.updateValues({ bestBefore: formatDateInput(date, context.locale) });
  }

  const trailing = (
    <>
      {!isTextEnlarged && echo !== undefined && <AppText variant="secondary">{echo}</AppText>}
      <Touchable
        aria-label={t('editor.pickDate')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.pickerButton}
      >
        <Icon name="calendar-outline" color="primary" size={22} />
      </Touchable>
    </>
  );
  return (
    <>
      <ItemTextField
        itemForm={itemForm}
        name="bestBefore"
        label={
          values.category === 'other' ? t('editor.bestBeforeOptional') : t('editor.bestBefore')
        }
        placeholder={
          isTextEnlarged ? t('editor.dateShortPlaceholder') : t('editor.datePlaceholder')
        }
        hint={hints.length > 0 ? hints.join('\n') : undefined}
        requiredText={t('validation.dateRequired')}
        errorText={t('validation.dateInvalid', {
          example: formatDateInput(addCalendarMonths(context.today, 12), context.locale),
        })}
        inputMode="decimal"

        trailing={trailing}
        style={styles.input}
      />
      <ChipGroup>
        {SHORTCUTS.map(({ key, monthCount }) => (
          <Chip
            key={key}
            label={t(`editor.dateShortcut.${key}`)}
            onPress={() => setDate(addCalendarMonths(context.today, monthCount))}
          />
        ))}
      </ChipGroup>
      {isPickerOpen && (
        <DateTimeDialog
          title={t('editor.bestBefore')}
          mode="date"
          initialValue={parseIsoDate(bestBefore ?? context.today)}
          onConfirm={(date) => setDate(formatIsoDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: 0 },
  pickerButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: minHeight.touchTarget,
    height: minHeight.touchTarget,
    borderRadius: radius.control,
  },
});
