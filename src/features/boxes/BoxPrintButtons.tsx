import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskRunner } from '@/components/hooks/useTaskRunner';
import { Columns } from '@/components/layout/Columns';
import { Button } from '@/components/ui/Button';
import { createFileName } from '@/domain/fileName';
import type { Box, Item } from '@/domain/schemas';
import type { PrintDocument } from '@/services/printer';
import { useServices } from '@/stores/AppProvider';
import { useSetting, useToday } from '@/stores/selectors';

import { createBoxDocument } from './createBoxDocument';

interface BoxPrintButtonsProps {
  box: Pick<Box, 'name' | 'location'>;
  items: readonly Item[];
}

export function BoxPrintButtons({ box, items }: BoxPrintButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { printer, fileTransfer, getDeviceLocale } = useServices();
  const { runTask, runningKind } = useTaskRunner();
  const language = useSetting('language');
  const today = useToday();

  function createDocument(): PrintDocument {
    return createBoxDocument({ box, items, today, language, region: getDeviceLocale().region, t });
  }

  async function sharePdf(): Promise<void> {
    const uri = await printer.renderPdf(createDocument());
    await fileTransfer.sharePdf(createFileName(box.name, 'pdf'), uri);
  }

  return (
    <Columns>
      <Button
        variant="secondary"
        icon="print-outline"
        label={t('boxes.print')}
        isBusy={runningKind === 'print'}
        onPress={() => runTask('print', () => printer.printDocument(createDocument()))}
      />
      <Button
        variant="secondary"
        icon="document-text-outline"
        label={t('boxes.savePdf')}
        isBusy={runningKind === 'pdf'}
        onPress={() => runTask('pdf', sharePdf)}
      />
    </Columns>
  );
}
