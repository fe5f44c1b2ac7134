import { phrasebookOf, read } from '../../../test/phrases';

const CASES = {
  en: {
    'at 5': '01-14 17:00',
    'tomorrow at 9': '01-15 09:00',
    'tomorrow 12': '01-15 12:00',
    'tomorrow 08:15': '01-15 08:15',
    'tomorrow 7 a.m.': '01-15 07:00',
    'tomorrow morning at 8': '01-15 08:00',
    'Monday 1145': '01-18 11:45',
    'Monday 11 45': '01-18 11:45',
    'Monday 16h20': '01-18 16:20',
    'Monday two oh five': '01-18 14:05',
    'sat twenty five to six': '01-16 17:35',
    'Saturday half two': '01-16 14:30',
    'Saturday ten to nine': '01-16 08:50',
    'Saturday five to twelve in the morning': '01-16 11:55',
    'tonight at 10': '01-14 22:00',
    'Thursday at 4': '01-14 16:00',
    'Thursday at 10': '01-21 10:00',
    'the 14th at 4': '01-14 16:00',
    'the 14th at 10': '02-14 10:00',
    'Tuesday the 26th': '01-26',
    'the thirty first': '01-31',
    'January 6th': '2028-01-06',
    'Feb 9 10 15': '02-09 10:15',
    'the 6th of next month': '02-06',
    'the last Saturday of February': '02-27',
    'on 2/3': '03-02',
    'on 2/23': '02-23',
    '2027-06-01 9:40': '06-01 09:40',
    'next week, at 3, on the Friday': '01-22 15:00',
    'two weeks from Monday': '02-01',
    'Tuesday in three weeks': '02-02',
    'in a couple of days': '01-16',
    'in an hour and a half': '01-14 12:30',
    'Friday between 2 and 4': '01-15 14:00',
    'Friday no Saturday at 3 sorry 4': '01-16 16:00',
    'at 3 not 4 on Friday': '01-15 15:00',
    'March 8th, no, the 9th': '03-09',
    'Friday 7 am, make it 7:30': '01-15 07:30',
    'Good morning! Friday at 4?': '01-15 16:00',
    'I work in the morning, so Friday at 4?': '01-15 16:00',
    'that one would be fine for two people': '',
  },
  es: {
    'mañana a las cinco y media': '01-15 17:30',
    'mañana por la mañana a las ocho': '01-15 08:00',
    'a las ocho de la mañana el sábado': '01-16 08:00',
    'pasado mañana a la una menos diez': '01-16 12:50',
    'el lunes veinte para las siete': '01-18 18:40',
    "el lunes a las 6'15": '01-18 18:15',
    'el martes 26 al mediodía': '01-26 12:00',
    'el treinta y uno de marzo a las diecinueve horas': '03-31 19:00',
    'el jueves que viene': '01-21',
    'el sábado de la semana que viene': '01-23',
    'dentro de tres semanas': '02-04',
    'el 20, no, el 21 a las 4, digo a las 5': '01-21 17:00',
    'el lunes a las 3 y no a las 4': '01-18 15:00',
    'buenas tardes, ¿el lunes a las 10?': '01-18 10:00',
  },
  pt: {
    'amanhã às cinco e meia': '01-15 17:30',
    'amanhã de manhã às oito': '01-15 08:00',
    'depois de amanhã 14h45': '01-16 14:45',
    'segunda vinte pras sete': '01-18 18:40',
    'na 3ª feira meio-dia e meia': '01-19 12:30',
    'dia vinte e seis às dez e dez': '01-26 10:10',
    '1º de fevereiro à uma': '02-01 13:00',
    'sábado da semana que vem': '01-23',
    'daqui a três semanas': '02-04',
    'terça, aliás, quarta às 4': '01-20 16:00',
    'boa tarde, sexta vai ter horário às 10?': '01-15 10:00',
  },
};

describe.each(Object.entries(CASES))('dates and times in %s', (language, cases) => {
  const phrasebook = phrasebookOf({ language });
  test.each(Object.entries(cases))('%s is %s', (text, when) => {
    expect(read(text, phrasebook).when).toBe(when);
  });
});

test('2/3 is in February where the month is written first', () => {
  expect(read('on 2/3', phrasebookOf({ monthFirst: true })).when).toBe('02-03');
});

test('a bare hour goes by that day’s opening, or the usual one on a closed day', () => {
  const from = (hour) => ({ open: hour * 60, close: 22 * 60, breaks: [] });
  const phrasebook = phrasebookOf({ week: [...[10, 10, 10, 10, 10, 7].map(from), null] });
  expect(read('Friday at 8', phrasebook).when).toBe('01-15 20:00');
  expect(read('Saturday at 8', phrasebook).when).toBe('01-16 08:00');
  expect(read('Sunday at 9', phrasebook).when).toBe('01-17 21:00');
});

test.each([
  ['February 30 at 4', '16:00', ['February 30']],
  ['tomorrow at 25:70', '01-15', ['25:70']],
  ['Monday March 2nd', '03-02', ['Monday March 2nd']],
  ['at 3 tomorrow at 4', '01-15 16:00', ['at 3']],
  ['next week', '', ['next week']],
  ['next week at 4', '16:00', ['next week']],
])('%s is pointed out', (text, when, unmatched) => {
  expect(read(text, phrasebookOf())).toMatchObject({ when, unmatched });
});
