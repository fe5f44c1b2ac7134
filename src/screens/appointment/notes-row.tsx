import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import type { Booking } from '../../domain/model';
import { notes } from '../../domain/schemas';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { Field } from '../../ui/field';
import { Row } from '../../ui/row';
import { useChanges } from '../shared/changes';
import { FormSheet, useEditor } from '../shared/form';

function NotesSheet({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const t = useText();
  const changes = useChanges();
  const editor = useEditor({
    initial: { notes: booking.notes },
    schema: v.object({ notes }),
    async onSave(fields) {
      if (await changes.edit([{ booking, ...fields }])) onClose();
    },
  });
  return (
    <FormSheet title={t('notes')} editor={editor} onClose={onClose}>
      <Field label={t('notes')} multiline autoFocus {...editor.field('notes')} />
    </FormSheet>
  );
}

export function NotesRow({ booking }: { booking: Booking }): ReactNode {
  const t = useText(bookingText);
  return (
    <Row
      icon={NotebookPen}
      title={booking.notes || t('addNote')}
      onPress={() => openSheet(NotesSheet, { booking })}
    />
  );
}
