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
    'Friday 7 am, sorry, pm': '01-15 19:00',
    'Friday at 2, no, half past': '01-15 14:30',
    'March 8th, no, April': '04-08',
    'this Saturday, no, next Saturday': '01-23',
    'not this Monday but the next': '01-25',
    'this Saturday, no, next Monday': '01-18',
    'tomorrow week': '01-22',
    'a week Saturday': '01-23',
    'three Mondays from today': '02-01',
    'the last day of the month': '01-31',
    '9-Feb-27': '02-09',
    'the morning of the 20th at 8': '01-20 08:00',
    'Monday half an hour after noon': '01-18 12:30',
    'tomorrow 12 am': '01-15 00:00',
    'it has been 3 weeks, Friday at 4?': '01-15 16:00',
    'Morning! Friday at 4?': '01-15 16:00',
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
    'el lunes a las 3, no, mejor menos cuarto': '01-18 14:45',
    'el 18, digo, 19 a las 3': '01-19 15:00',
    'este sábado no, el otro': '01-23',
    'el lunes a las doce y cuarto de la mañana': '01-18 12:15',
    'el lunes a las doce de la madrugada': '01-18 00:00',
    'a las 4 de mañana viernes': '01-15 16:00',
    'a las cinco y media mañana': '01-15 17:30',
    'el martes a media mañana': '01-19',
    'el martes a las 6 y 1/2': '01-19 18:30',
    'el 1/2 a las 6': '02-01 18:00',
    'del lunes en quince': '02-01',
    'el próximo día 25': '01-25',
    'el 3 de marzo de 2027 a las 5': '03-03 17:00',
    'el seis del tres': '03-06',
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
    'terça, é, não, quarta às 4': '01-20 16:00',
    'terça às 8 da noite, digo, da manhã': '01-19 08:00',
    'terça dia 19 para as 4': '01-19 16:00',
    'de hoje a cinco dias': '01-19',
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
