import { useState, type ReactNode } from 'react';
import { ROLES, type Role } from '../../domain/import/columns';
import { excerpt } from '../../domain/import/tidy';
import type { Table } from '../../domain/import/table';
import { importText } from '../../i18n/text/import';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';

interface ColumnsSheetProps {
  table: Table;
  onAnswer: (roles: Role[] | null) => void;
}

/** Lets the owner say what each column holds. Columns with nothing in them are left out. */
export function ColumnsSheet({ table, onAnswer }: ColumnsSheetProps): ReactNode {
  const t = useText(importText);
  const [roles, setRoles] = useState(table.roles);
  const [open, setOpen] = useState<number | null>(null);
  const [samples] = useState(() =>
    roles.map((_, column) => table.rows.find((row) => row[column])?.[column]),
  );

  function assign(role: Role): void {
    setRoles(roles.map((own, column) => (column === open ? role : own)));
    setOpen(null);
  }

  return (
    <Sheet
      title={t('columns')}
      onClose={() => onAnswer(null)}
      footer={<Button kind="primary" label={t('useColumns')} onPress={() => onAnswer(roles)} />}
    >
      {roles.map((role, column) => {
        const title = table.header[column] || t('column', { number: column + 1 });
        return (
          samples[column] !== undefined && (
            <Column key={column} gap="xs">
              <Row
                title={title}
                detail={excerpt(samples[column])}
                value={t(role)}
                tone={role === 'skip' ? 'muted' : undefined}
                onPress={() => setOpen(open === column ? null : column)}
              />
              {open === column && (
                <Column inset>
                  <Choice
                    label={title}
                    options={ROLES.map((value) => ({ value, label: t(value) }))}
                    value={role}
                    onChange={assign}
                  />
                </Column>
              )}
            </Column>
          )
        );
      })}
    </Sheet>
  );
}
