import { fillTemplate, insertToken, unknownTokens } from './templates';

const VALUES = { name: 'Ana', service: 'Cut', date: 'Friday', time: '10:00' };

test('tokens are filled every time, however a keyboard cased or spaced them', () => {
  expect(fillTemplate('{Name}, { name }: {SERVICE} {date} {time} {price}', VALUES)).toBe(
    'Ana, Ana: Cut Friday 10:00 {price}',
  );
});

test.each([
  ['Hi {name}, { Date }', []],
  ['Hi {nombre}, {precio} {nombre}', ['{nombre}', '{precio}']],
  ['Hi {name, see you {date}', ['{name']],
  ['Hi name} at {time}', ['name}']],
  ['Hi {{name}}', ['{', '}']],
  ['{constructor} {}', ['{constructor}', '{}']],
])('the unknown tokens of "%s" are %j', (body, unknown) => {
  expect(unknownTokens(body)).toEqual(unknown);
});

test.each([
  ['', 0, 0, '{name}'],
  ['Hi', Infinity, Infinity, 'Hi {name}'],
  ['Hi , see you', 3, 3, 'Hi {name}, see you'],
  ['Hi you!', 3, 6, 'Hi {name}!'],
  ['at {time}', 3, 3, 'at {name} {time}'],
])('a token tapped into "%s" at %d–%d gives "%s"', (body, start, end, result) => {
  expect(insertToken(body, { start, end }, 'name')).toEqual({
    body: result,
    caret: result.indexOf('}') + 1,
  });
});
