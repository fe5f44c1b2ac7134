import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { useNaming } from '../shared/naming';
import { useDayJobs, type Job } from './day-jobs';
import type { DayProps } from './use-day';

function JobsSheet({ onClose, ...page }: DayProps & { onClose: () => void }): ReactNode {
  const { pressing, others } = useDayJobs(page);
  function start(job: Job): unknown {
    onClose();
    return job.onPress();
  }
  return (
    <Sheet title={useNaming().day(page.day)} onClose={onClose}>
      {[...pressing, ...others].map((job) => (
        <Row key={job.label} icon={job.icon} title={job.label} onPress={() => start(job)} />
      ))}
    </Sheet>
  );
}

export function DayMenu(page: DayProps): ReactNode {
  const t = useText(agendaText);
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('moreForDay')} onPress={() => setOpen(true)} />
      {open && <JobsSheet {...page} onClose={() => setOpen(false)} />}
    </>
  );
}
