import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { REGION, time } from '../../test/system';
import { createFormat } from './format';
import { commonText } from './text/common';
import { pickerText } from './text/pickers';
import { translator } from './translate';

const catalogues = readdirSync(join(__dirname, 'text')).flatMap((file) =>
  Object.values(require(`./text/${file}`)).filter((value) => typeof value === 'object'),
);
const holes = (sentences) =>
  [
    ...new Set(
      [sentences]
        .flat()
        .join()
        .match(/{{\w+}}/g),
    ),
  ].sort();

test('no catalogue repeats a common entry', () => {
  const repeated = catalogues
    .filter((own) => own !== commonText)
    .flatMap((own) =>
      Object.keys(own).filter((key) => isDeepStrictEqual(own[key], commonText[key])),
    );
  expect(repeated).toEqual([]);
});

test('every translation has the same blanks as its English', () => {
  const uneven = catalogues.flatMap((entries) =>
    Object.values(entries).filter(({ en, es, pt }) =>
      [es, pt].some((own) => String(holes(own)) !== String(holes(en))),
    ),
  );
  expect(uneven).toEqual([]);
});

test.each(['{{span}}', '$t(save)', '$&', '<b>&'])('a client named %s stays text', (client) => {
  expect(translator(pickerText, 'en')('taken', { client, span: '10:00–10:50' })).toBe(
    `This time is already taken by ${client} (10:00–10:50)`,
  );
});

test('none is plural and one is singular, in Portuguese too', () => {
  const t = translator(pickerText, 'pt');
  expect([0, 1, 2].map((count) => t('appointmentCount', { count }))).toEqual([
    '0 agendamentos',
    '1 agendamento',
    '2 agendamentos',
  ]);
});

test.each([
  ['10:00', '10:50', '10:00–10:50', '10:00–10:50 am'],
  ['11:30', '12:00', '11:30–12:00', '11:30 am–12:00 pm'],
  ['22:00', '24:00', '22:00–24:00', '10:00 pm–12:00 am'],
])('%s to %s on both clocks', (start, end, long, short) => {
  const span = { start: time(start), end: time(end) };
  expect([false, true].map((hour12) => createFormat({ ...REGION, hour12 }).span(span))).toEqual([
    long,
    short,
  ]);
});
