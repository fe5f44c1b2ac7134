import { startSpreadsheet, type AddRows } from '../../domain/spreadsheet';
import { exportText } from '../../i18n/text/export';
import { useText } from '../../i18n/use-text';
import { showToast } from '../../ui/toast';
import { usePorts } from './ports';
import { useFormat } from './shop';

type ShareSpreadsheet = (
  name: string,
  fill: (addRows: AddRows) => Promise<void> | void,
) => Promise<void>;

/** Writes NAME.csv in the shop's locale and opens the share sheet on it, or says that it could not. */
export function useShareSpreadsheet(): ShareSpreadsheet {
  const t = useText(exportText);
  const { files } = usePorts();
  const { locale } = useFormat();
  return (name, fill) =>
    files
      .share({ name: `${name}.csv`, mimeType: 'text/csv' }, (append) =>
        fill(startSpreadsheet(locale, append)),
      )
      .catch(() => showToast({ text: t('notWritten'), failed: true }));
}
