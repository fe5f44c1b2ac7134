import type { Statement } from '../../book/payday';
import type { Money } from '../../domain/money';
import { isoDay, type DayRange } from '../../domain/time';
import { metricsText } from '../../i18n/text/metrics';
import { useText } from '../../i18n/use-text';
import { useHandOver } from '../shared/messaging';
import { dotted } from '../shared/naming';
import { usePorts } from '../shared/ports';
import { useFormat, useShop } from '../shared/shop';
import { useShareSpreadsheet } from '../shared/spreadsheet';

const AMOUNTS = ['revenue', 'commission', 'tips', 'due'] as const;

export const totalDue = (statements: readonly Statement[]): Money =>
  statements.reduce((sum, { due }) => sum + due, 0);

type Share = (statements: readonly Statement[]) => Promise<unknown>;

export function useShareStatements({ from, to }: DayRange): Record<'text' | 'csv', Share> {
  const t = useText(metricsText);
  const format = useFormat();
  const { links } = usePorts();
  const { shopName } = useShop().settings;
  const handOver = useHandOver();
  const shareSpreadsheet = useShareSpreadsheet();

  const paragraphOf = (statement: Statement): string =>
    [
      statement.barber.name,
      `${t('appointments')}: ${statement.count}`,
      ...AMOUNTS.map((amount) => `${t(amount)}: ${format.money(statement[amount])}`),
    ].join('\n');

  return {
    text(statements) {
      const days = [from, to].map((day) => format.day(day, 'withYear')).join(' – ');
      const total = `${t('totalDue')}: ${format.money(totalDue(statements))}`;
      const paragraphs = [
        `${dotted(t('payday'), shopName)}\n${days}`,
        ...statements.map(paragraphOf),
        ...(statements.length > 1 ? [total] : []),
        t('rounding'),
      ];
      return handOver(links.share(paragraphs.join('\n\n')));
    },

    csv: (statements) =>
      shareSpreadsheet(`payday-${isoDay(from)}-${isoDay(to)}`, (addRows) =>
        addRows([
          (['barber', 'from', 'until', 'appointments', ...AMOUNTS] as const).map((key) => t(key)),
          ...statements.map((statement) => [
            statement.barber.name,
            isoDay(from),
            isoDay(to),
            statement.count,
            ...AMOUNTS.map((amount) => statement[amount] / 100),
          ]),
        ]),
      ),
  };
}
