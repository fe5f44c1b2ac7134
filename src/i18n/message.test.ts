import { day, REGION, wall } from '../../test/system';
import { LANGUAGES } from '../domain/model';
import { unknownTokens } from '../domain/templates';
import { createFormat } from './format';
import { freeTimesText } from './free-times';
import { writeMessage } from './message';
import { messageText } from './text/messages';
import { translator } from './translate';

function write(body, { name = 'Ana', services = [], ...region }) {
  const settings = { ...REGION, ...region };
  const subject = {
    client: { name },
    lines: services.map((name) => ({ name })),
    start: wall('2027-01-15T14:30'),
  };
  return writeMessage(body, subject, { ...settings, format: createFormat(settings) });
}

test('several services are joined, and none still reads as a sentence', () => {
  expect(write('Your {service}', { services: ['haircut', 'beard trim'] })).toBe(
    'Your haircut + beard trim',
  );
  expect(write('Your {service}', {})).toBe('Your appointment');
});

test('the date and time are written the shop’s way', () => {
  expect(write('{date} {time}', { country: 'US', hour12: true })).toBe(
    'Friday, January 15 2:30 pm',
  );
  expect(write('{date} {time}', { language: 'pt', country: 'BR' })).toBe(
    'sexta-feira, 15 de janeiro 14:30',
  );
});

test.each(['{{time}}', '$t(save)', '{date}', '$&'])('a client named %s keeps that name', (name) => {
  expect(write('Hi {name} at {time}', { name })).toBe(`Hi ${name} at 14:30`);
});

test.each(LANGUAGES)('every standard message in %s names the client and the time', (language) => {
  for (const kind of ['reminder', 'moved', 'cancelled', 'late'] as const) {
    const body = translator(messageText, language)(kind);
    expect(unknownTokens(body)).toEqual([]);
    expect(write(body, { language })).toMatch(/Ana.*14:30/);
  }
});

test.each([
  [{}, 'Sun 31 Jan: 10:00, 15:00\nMon 1 Feb: 09:00'],
  [{ language: 'es', country: 'ES' }, 'Dom 31 ene: 10:00, 15:00\nLun 1 feb: 09:00'],
  [{ language: 'pt', country: 'BR' }, 'Dom 31 de jan: 10:00, 15:00\nSeg 1 de fev: 09:00'],
  [{ country: 'US', hour12: true }, 'Sun Jan 31: 10:00 am, 3:00 pm\nMon Feb 1: 9:00 am'],
])('free times across two months name them, and each time once: %j', (region, text) => {
  const starts = ['2027-01-31T10:00', '2027-01-31T10:00', '2027-01-31T15:00', '2027-02-01T09:00'];
  const slots = starts.map((iso) => ({ start: wall(iso) }));
  const range = { from: day('2027-01-30'), to: day('2027-02-01') };
  expect(freeTimesText(slots, range, createFormat({ ...REGION, ...region }))).toBe(text);
});
