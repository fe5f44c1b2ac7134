import type { Language, Line } from '../domain/model';
import { fillTemplate } from '../domain/templates';
import { dayOf, type WallTime } from '../domain/time';
import type { Format } from './format';
import { messageText } from './text/messages';
import { translator } from './translate';

export interface Subject {
  client: { name: string };
  lines: readonly Pick<Line, 'name'>[];
  start: WallTime;
}

/** The date is never "tomorrow", since a message may be read a day after it is sent. */
export const writeMessage = (
  body: string,
  { client, lines, start }: Subject,
  { language, format }: { language: Language; format: Format },
): string =>
  fillTemplate(body, {
    name: client.name,
    service:
      lines.map(({ name }) => name).join(' + ') || translator(messageText, language)('visit'),
    date: format.day(dayOf(start), 'long'),
    time: format.time(start),
  });
