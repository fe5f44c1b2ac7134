import { phrasebookOf, read } from '../../../test/phrases';

const english = phrasebookOf({
  clients: ['Ed Beard'],
  services: [
    'Cut',
    'Beard',
    'Cut & beard',
    'Grade 3 all over',
    'Wet shave',
    'Low fade',
    'High fade',
    'Children’s cut',
    'The Works',
    'Texturising',
  ],
});

test.each([
  ['cut and beard', 'Cut & beard'],
  ['beard, cut', 'Beard + Cut'],
  ['a haircut and a beard and a wet shave', 'Cut & beard + Wet shave'],
  ['at 3 number three all over', 'Grade 3 all over'],
  ['just a shave', 'Wet shave'],
  ['kids haircut', 'Children’s cut'],
  ['the works', 'The Works'],
  ['Ed at 4 texturizing', 'Texturising'],
  ['Ed Beard at 4 cut', 'Cut'],
  ['Ed beard at 4', 'Beard'],
  ['cut, no, low fade', 'Low fade'],
  ['cut, actually add a shave', 'Cut + Wet shave'],
  ['beard and a shave, actually skip the beard', 'Wet shave'],
  ['a shave instead of beard and shave', 'Wet shave'],
  ['a cut for kids', 'Children’s cut'],
  ['kids’ cut', 'Children’s cut'],
  ['low fade without beard', 'Low fade'],
])('%s is %s', (text, services) => {
  expect(read(text, english)).toMatchObject({ services, unmatched: [] });
});

test('a word that fits two services, or none, is pointed out and is not a name', () => {
  expect(read('Ed fade at 4', english)).toMatchObject({
    client: 'Ed Beard',
    services: '',
    unmatched: ['fade'],
  });
  expect(read('zoe perm at 4', english)).toMatchObject({ client: 'new Zoe', unmatched: ['perm'] });
});

test.each([
  ['en', 'the usual at 4'],
  ['es', 'lo de siempre a las 4'],
  ['pt', 'o de sempre às 4'],
])('the usual is understood in %s', (language, text) => {
  expect(read(text, phrasebookOf({ language }))).toMatchObject({
    usual: true,
    client: null,
    unmatched: [],
  });
});

test('"para una barba" does not turn ten o’clock into ten to one', () => {
  const spanish = phrasebookOf({ language: 'es', services: ['Barba'] });
  expect(read('mañana a las diez para una barba', spanish)).toMatchObject({
    when: '01-15 10:00',
    services: 'Barba',
  });
});
