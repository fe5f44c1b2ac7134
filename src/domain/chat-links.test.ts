import fc from 'fast-check';
import { chatLink, publicLink } from './chat-links';
import { MESSAGING_APPS } from './model';

const phone = '+34612345678';

test.each([
  ['whatsapp', 'whatsapp://send?phone=34612345678&text=', 'https://wa.me/34612345678?text='],
  ['telegram', 'tg://resolve?phone=34612345678&text=', 'https://t.me/+34612345678?text='],
  ['sms', 'sms:+34612345678?&body=', 'sms:+34612345678?&body='],
] as const)('%s has a link for this phone and one for anyone’s', (app, own, anyones) => {
  const chat = { app, phone, text: "I'd like Cut + Beard" };
  expect(chatLink(chat)).toBe(`${own}I%27d%20like%20Cut%20%2B%20Beard`);
  expect(publicLink(chat)).toBe(`${anyones}I%27d%20like%20Cut%20%2B%20Beard`);
});

test('any text comes out of a link as it went in, and cannot change the number', () => {
  const texts = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('a&phone=1#b%20\n'));
  fc.assert(
    fc.property(fc.constantFrom(...MESSAGING_APPS), texts, (app, text) => {
      const { searchParams } = new URL(chatLink({ app, phone, text }));
      expect([...searchParams.values()]).toEqual(app === 'sms' ? [text] : [phone.slice(1), text]);
    }),
  );
});

test('half an emoji is left out', () => {
  expect(chatLink({ app: 'sms', phone, text: `Hi${'💈'[0]}` })).toBe('sms:+34612345678?&body=Hi');
});
