import BookUser from 'lucide-react-native/icons/book-user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileIcon from 'lucide-react-native/icons/file';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { readPhrasebook } from '../../book/phrasebook';
import type { CalendarEvent } from '../../domain/import/calendar';
import type { Role } from '../../domain/import/columns';
import { FileFault } from '../../domain/import/limits';
import type { Candidate, Person } from '../../domain/import/people';
import { readFile } from '../../domain/import/read-file';
import type { Table } from '../../domain/import/table';
import { peopleIn } from '../../domain/import/table-people';
import { readTitles } from '../../domain/import/titles';
import { importText } from '../../i18n/text/import';
import { explainFault, importFaultText } from '../../i18n/text/import-faults';
import { useText } from '../../i18n/use-text';
import { ask } from '../../ui/ask';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Notice, Progress } from '../../ui/states';
import { Hint } from '../../ui/text';
import { useBook } from '../shared/book';
import { useToday } from '../shared/clock';
import { usePace } from '../shared/pace';
import { usePorts } from '../shared/ports';
import { useFormat } from '../shared/shop';
import { CalendarPreview, type Calendar } from './calendar-preview';
import { ClientPreview } from './client-preview';
import { ColumnsSheet } from './columns-sheet';
import { useCandidates } from './use-candidates';

type Opened = { name: string } & ({ candidates: Candidate[]; table?: Table } | Calendar);

export function FileScreen(): ReactNode {
  const t = useText(importText);
  const why = useText(importFaultText);
  const book = useBook();
  const format = useFormat();
  const today = useToday();
  const { files, system } = usePorts();
  const [fraction, runPaced] = usePace();
  const candidatesOf = useCandidates(runPaced);
  const [opened, setOpened] = useState<Opened | null>(null);
  const [fault, setFault] = useState<FileFault | null>(null);
  const title = t('importFile');

  async function showPeople(
    name: string,
    { people, table }: { people: Person[]; table?: Table },
  ): Promise<void> {
    const candidates = await candidatesOf(people);
    if (candidates) setOpened({ name, candidates, table });
  }

  async function showEvents(name: string, events: CalendarEvent[]): Promise<void> {
    if (events.length === 0) throw new FileFault('nothingComing');
    const phrasebook = await book.read(readPhrasebook);
    setOpened({
      name,
      events,
      titles: await runPaced((pace) => readTitles(events, phrasebook, pace)),
    });
  }

  async function pick(): Promise<void> {
    try {
      const file = await files.pick();
      if (!file) return;
      setFault(null);
      setOpened(null);
      const contents = await runPaced((pace) =>
        readFile(file, { from: today, zone: system.zone(), pace }),
      );
      await ('people' in contents
        ? showPeople(file.name, contents)
        : showEvents(file.name, contents.events));
    } catch (error) {
      setFault(error instanceof FileFault ? error : new FileFault('notRead'));
    }
  }

  async function remap(name: string, table: Table): Promise<void> {
    const roles = await ask<Role[]>((answer) => <ColumnsSheet table={table} onAnswer={answer} />);
    const mapped = roles && { ...table, roles };
    if (mapped) await showPeople(name, { people: peopleIn(mapped), table: mapped });
  }

  if (!opened || fault || fraction !== null) {
    const footer =
      fraction === null ? (
        <>
          {fault && <Notice warning text={explainFault(fault, why, format)} />}
          <Button kind="primary" label={t('chooseFile')} onPress={pick} />
        </>
      ) : (
        <Progress label={t('reading')} fraction={fraction} />
      );
    return (
      <Screen title={title} footer={footer}>
        <Row icon={FileSpreadsheet} title={t('csv')} detail={t('csvHint')} />
        <Row icon={BookUser} title={t('vcard')} detail={t('vcardHint')} />
        <Row icon={CalendarDays} title={t('calendar')} detail={t('calendarHint')} />
        <Section inset>
          <Hint>{t('fileHint')}</Hint>
        </Section>
      </Screen>
    );
  }

  const source = <Row icon={FileIcon} title={opened.name} value={t('change')} onPress={pick} />;
  if ('events' in opened) {
    return (
      <CalendarPreview title={title} calendar={opened}>
        {source}
      </CalendarPreview>
    );
  }
  const { name, candidates, table } = opened;
  const used = [...new Set(table?.roles)].filter((role) => role !== 'skip');
  return (
    <ClientPreview title={title} source="file" candidates={candidates}>
      {source}
      {table && (
        <Row
          icon={Columns3}
          title={t('columns')}
          detail={
            used.includes('name') ? used.map((role) => t(role)).join(', ') : t('chooseNameColumn')
          }
          tone={used.includes('name') ? undefined : 'accent'}
          onPress={() => remap(name, table)}
        />
      )}
    </ClientPreview>
  );
}
