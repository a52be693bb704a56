import { useState } from 'react';

import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { IconButton } from '../ui/IconButton';
import { ExportSheet } from './ExportSheet';
import { PrintFailureSheet } from './PrintFailureSheet';
import { usePlanExporter } from './usePlanExporter';

const DEFAULT_OPTIONS = { format: 'calendar', rangeName: 'thisMonth', customRange: null };

/** The Share and Print buttons of the Plan header, with their sheets. */
export function ExportActions() {
  const { t } = useTranslation();
  const exportSheet = useSheet();
  const failureSheet = useSheet();
  const exporter = usePlanExporter({ onPrintFailure: failureSheet.open });
  // Held here, so that the sheet reopens as it was left.
  const [options, setOptions] = useState(DEFAULT_OPTIONS);

  return (
    <>
      <IconButton
        icon={icons.share}
        label={t('export.share')}
        onPress={() => exportSheet.open({ mainAction: 'sharePdf' })}
      />
      <IconButton
        icon={icons.printer}
        label={t('export.print')}
        onPress={() => exportSheet.open({ mainAction: 'print' })}
      />
      <ExportSheet
        sheet={exportSheet}
        exporter={exporter}
        options={options}
        onOptionsChange={(changes) => setOptions((current) => ({ ...current, ...changes }))}
      />
      <PrintFailureSheet
        sheet={failureSheet}
        onSharePdf={() => exporter.sharePdf(failureSheet.payload)}
      />
    </>
  );
}
