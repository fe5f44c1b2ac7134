import { phoneKey } from './phone-key';
import { needsCountry, readPhone, showPhone } from './phones';

test.each([
  ['612 34 56 78', 'ES', '+34612345678'],
  ['612.345.678', 'ES', '+34612345678'],
  ['(+34) 612345678', 'GB', '+34612345678'],
  ['\u202a+34\u00a0612\u2011345\u2011678\u202c', 'US', '+34612345678'],
  ['0034 612345678', 'US', '+34612345678'],
  ['0034 612345678', 'BR', '+34612345678'],
  ['011 34 612345678', 'US', '+34612345678'],
  ['+44 (0)7400 123456', 'ES', '+447400123456'],
  ['7400123456', 'GB', '+447400123456'],
  ['044 55 1234 5678', 'MX', '+525512345678'],
  ['045 55 1234 5678', 'MX', '+525512345678'],
  ['01 55 1234 5678', 'MX', '+525512345678'],
  ['011 15 2345-6789', 'AR', '+5491123456789'],
  ['(11) 98765-4321', 'BR', '+5511987654321'],
  ['0 15 11 98765-4321', 'BR', '+5511987654321'],
  ['(11) 8765-4321', 'BR', '+5511987654321'],
  ['98765-4321', 'BR', null],
  ['61234', 'ES', null],
  ['3.46123E+10', 'ES', null],
  ['call 612345678', 'ES', null],
  ['612345678', 'AQ', null],
])('%s in %s is %s', (text, country, phone) => {
  expect(readPhone(text, country)).toBe(phone);
});

test.each([
  ['+5215512345678', '+525512345678'],
  ['+5491123456789', '+541123456789'],
  ['+5511987654321', '+551187654321'],
])('%s and %s are one number', (a, b) => {
  expect(phoneKey(a)).toBe(phoneKey(b));
});

test('a Brazilian mobile is not the landline that shares its last digits', () => {
  expect(phoneKey('+5511932654321')).not.toBe(phoneKey('+551132654321'));
});

test('only a number without + depends on the country', () => {
  expect(['612', '(+34) 612', '\u202a+34', ''].map(needsCountry)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('a local number is shown as it is dialled', () => {
  expect(showPhone('+447400123456', 'GB')).toBe('07400 123456');
  expect(showPhone('+447400123456', 'ES')).toBe('+44 7400 123456');
});
