import fc from 'fast-check';
import { phrasebookOf, read, SPOKEN_AT } from '../../../test/phrases';
import { DAY, isoDay, parseIsoDay } from '../time';
import { en } from './languages/en';
import { es } from './languages/es';
import { pt } from './languages/pt';
import { MAX_PHRASE_LENGTH, parsePhrase } from './parse';

const SHOP = {
  clients: ['Pedro Gil', 'Domingo Paz'],
  services: ['Corte', 'Cut'],
  barbers: ['Leo'],
};

const PARTS = {
  en: ['Pedro', 'tomorrow', 'at half past five', 'cut', 'with Leo', 'please'],
  es: ['Pedro', 'mañana', 'a las cinco y media', 'corte', 'con Leo', 'por favor'],
  pt: ['Pedro', 'amanhã', 'às cinco e meia', 'corte', 'com o Leo', 'por favor'],
};

describe.each(Object.entries({ en, es, pt }))('in %s', (language, table) => {
  const phrasebook = phrasebookOf({ language, ...SHOP });

  test('the parts of a booking can come in any order', () => {
    const orders = fc.shuffledSubarray(PARTS[language], { minLength: PARTS[language].length });
    fc.assert(
      fc.property(orders, (parts) => {
        expect(read(parts.join(' '), phrasebook)).toMatchObject({
          client: 'Pedro Gil',
          when: '01-15 17:30',
          services: language === 'en' ? 'Cut' : 'Corte',
          barberId: 'Leo',
          unmatched: [],
        });
      }),
      { seed: 4, numRuns: 300 },
    );
  });

  test('no text throws or gives an impossible answer', () => {
    const { filler, ...grammarWords } = table.plain;
    const lists = [
      ...Object.values(table.valued).flatMap(Object.values),
      ...Object.values(grammarWords),
    ];
    const piece = fc.oneof(
      { weight: 5, arbitrary: fc.constantFrom(...lists.map((list) => list.split(',')[0])) },
      { weight: 3, arbitrary: fc.nat(40).map(String) },
      fc.constantFrom(
        ...SHOP.clients,
        ...SHOP.services,
        'constructor',
        '399',
        '2030',
        '9'.repeat(400),
      ),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    const gap = fc.constantFrom(' ', ' ', ' ', ' ', ' ', '', ':', '/', '-', '.', ', ');
    fc.assert(
      fc.property(fc.array(fc.tuple(piece, gap), { maxLength: 12 }), (pieces) => {
        const text = pieces.flat().join('').slice(0, MAX_PHRASE_LENGTH);
        const { day, time, unmatched } = parsePhrase(text, phrasebook, SPOKEN_AT);
        return (
          (day === null || parseIsoDay(isoDay(day)) === day) &&
          (time === null || (Number.isInteger(time) && time >= 0 && time < DAY)) &&
          unmatched.every(
            ({ start, end }, index) =>
              start >= (unmatched[index - 1]?.end ?? 0) && start < end && end <= text.length,
          )
        );
      }),
      { seed: 4, numRuns: 1500 },
    );
  });
});

test('text over 2,000 characters is refused', () => {
  const phrasebook = phrasebookOf();
  expect(read('at 4'.padEnd(2000), phrasebook).when).toBe('01-14 16:00');
  expect(() => read('at 4'.padEnd(2001), phrasebook)).toThrow('tooLong');
});

test('capitals, emoji, odd spaces and loose accents change nothing', () => {
  const phrasebook = phrasebookOf({ language: 'es', ...SHOP });
  const clean = 'Pedro mañana a las 5 corte';
  const untidy = [
    clean.toUpperCase(),
    clean.normalize('NFD'),
    `💈 ${clean} ✂️`,
    `\u200e${clean.replace(/ /g, '\u00a0')}\n`,
  ];
  for (const text of untidy) expect(read(text, phrasebook)).toEqual(read(clean, phrasebook));
});
