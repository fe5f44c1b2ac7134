import fc from 'fast-check';
import { BadBackup } from './fault';
import { parseInPieces } from './parse-in-pieces';

const parse = (text, pieceBytes?) =>
  parseInPieces(Buffer.from(text), async () => undefined, pieceBytes);

const awkward = fc.string({ unit: fc.constantFrom(...'"\\{}[],: aé💈\n') });
const { value } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.oneof(awkward, fc.integer(), fc.constantFrom(null, true)),
    fc.array(tie('value'), { maxLength: 4 }),
    fc.dictionary(awkward, tie('value'), { maxKeys: 3 }),
  ),
}));
const json = fc
  .tuple(fc.dictionary(awkward, fc.oneof(value, fc.array(value)), { maxKeys: 4 }), fc.nat(2))
  .map(([object, indent]) => JSON.stringify(object, null, indent));
const pieceBytes = fc.integer({ min: 1, max: 60 });

test('it gives what JSON.parse gives, wherever the pieces end', () =>
  fc.assert(
    fc.asyncProperty(json, pieceBytes, async (text, size) => {
      expect(await parse(text, size)).toEqual(JSON.parse(text));
    }),
    { numRuns: 400 },
  ));

test('it refuses what JSON.parse refuses', () =>
  fc.assert(
    fc.asyncProperty(
      json,
      pieceBytes,
      fc.nat(),
      fc.nat(2),
      fc.constantFrom('', ...'"\\{}[],:1-.e'),
      async (text, size, at, removed, added) => {
        const letters = [...text];
        letters.splice(1 + (at % letters.length), removed, added);
        const changed = letters.join('');
        const [expected, own] = await Promise.allSettled([
          Promise.resolve(changed).then(JSON.parse),
          parse(changed, size),
        ]);
        expect(own.value).toEqual(expected.value);
        if (own.reason) expect(own.reason).toBeInstanceOf(BadBackup);
      },
    ),
    { numRuns: 1500 },
  ));

test.each([
  ['an endless string', `{"a":["${'x'.repeat(3e6)}`],
  ['endless escapes', `{"a":["${'\\n'.repeat(2e6)}`],
  ['endless nesting', `{"a":${'['.repeat(3e6)}`],
  ['endless lists', `{${'"a":[],'.repeat(1e6)}`],
])('it gives up early on %s', async (_, text) => {
  const step = jest.fn();
  await expect(parseInPieces(Buffer.from(text), step)).rejects.toThrow('garbled');
  expect(step.mock.lastCall[0]).toBeLessThan(0.5);
});
