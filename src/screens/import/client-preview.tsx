import { useMemo, type ReactNode } from 'react';
import { importClients, knownClients } from '../../book/import/clients';
import { outcomesOf, type Source } from '../../domain/import/outcomes';
import type { Candidate } from '../../domain/import/people';
import { excerpt } from '../../domain/import/tidy';
import { importText } from '../../i18n/text/import';
import { importFaultText } from '../../i18n/text/import-faults';
import { useText } from '../../i18n/use-text';
import { Screen } from '../../ui/screen';
import { useBook, useRead } from '../shared/book';
import { useCountry } from '../shared/country';
import { dotted } from '../shared/naming';
import { Preview, type Described } from './preview';

interface ClientPreviewProps {
  title: string;
  source: Source;
  candidates: readonly Candidate[];
  children: ReactNode;
}

export function ClientPreview({
  title,
  source,
  candidates,
  children,
}: ClientPreviewProps): ReactNode {
  const t = useText(importText);
  const why = useText(importFaultText);
  const book = useBook();
  const { show } = useCountry();
  const known = useRead(knownClients, undefined, { follows: 'device' });
  const outcomes = useMemo(
    () => known && outcomesOf(candidates, source, known),
    [candidates, source, known],
  );
  if (!outcomes) return <Screen title={title}>{children}</Screen>;

  function describe({ client, fault, remark, unread = '' }: Candidate): Described {
    const problem = fault ?? remark;
    return {
      title: client.name || t('unnamed'),
      detail: dotted(
        show(client.phone),
        client.rating !== 'none' && t(client.rating),
        !problem && excerpt(client.notes),
      ),
      problem: problem && why(problem, { number: unread }),
    };
  }

  return (
    <Preview
      title={title}
      items={candidates}
      outcomes={outcomes}
      describe={describe}
      save={(pace) => book.write(importClients, { candidates, source, pace })}
    >
      {children}
    </Preview>
  );
}
