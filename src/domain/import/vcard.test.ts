import { card, clientsIn, read } from '../../../test/import-files';

const PHOTO = ['PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ', ' SkZJRgAB', ' AQAAAQ==', ''];

test.each([
  [
    'Android, with a letter split over a soft line break',
    card(
      'VERSION:2.1',
      ...PHOTO,
      'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=4A=6F=C3=',
      '=A3=6F=20=47=69=6C',
      'TEL;HOME;PREF:912345678',
      'TEL;CELL:612-345-678',
      'NOTE;ENCODING=QUOTED-PRINTABLE:Fade,=',
      ' short;=0D=0Ano gel=',
      '',
    ),
  ],
  [
    'iPhone, with a fax known only by its label',
    card(
      'VERSION:3.0',
      'N:Gil;João;;;',
      'FN:João Gil',
      'item1.TEL;type=pref:699111222',
      'item1.X-ABLabel:_$!<HomeFAX>!$_',
      'TEL;type=HOME:\u202a+34\u00a0612\u00a034\u201156\u201178\u202c',
      'NOTE:Fade\\, sho',
      ' rt\\;\\nno gel',
      ...PHOTO,
    ).replaceAll('\r\n', '\r\r\n'),
  ],
  [
    'Outlook, in Windows-1252',
    Buffer.from(
      card(
        'VERSION:2.1',
        'N;CHARSET=Windows-1252:Gil;João',
        'TEL;WORK;FAX:911111111',
        'TEL;CELL;VOICE:612 345 678',
        'NOTE;QUOTED-PRINTABLE:Fade, short;=0D=0Ano gel',
      ),
      'latin1',
    ),
  ],
  [
    'an old phone, quoting Latin-1',
    card(
      'VERSION:2.1',
      'N;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:Gil;Jo=E3o',
      'TEL:0034612345678',
      'NOTE:Fade, short;',
      'NOTE:no gel',
    ),
  ],
  [
    'version 4.0',
    card(
      'VERSION:4.0',
      'fn:João Gil',
      'TEL;VALUE=uri;TYPE="voice,home";PREF=1:tel:+34-912-345-678',
      'TEL;VALUE=uri;TYPE="voice,cell":tel:+34-612-345-678;ext=2',
      'NOTE:Fade\\, short;\\Nno gel',
    ),
  ],
])('a card is read from %s', async (_, content) => {
  expect(await clientsIn(content)).toEqual([['João Gil', '+34612345678', 'Fade, short;\nno gel']]);
});

test('a fax is never the phone, a company stands in for a name, and a group is nobody', async () => {
  const cards = [
    card('ORG:Bar Sol;Kitchen', 'TEL;FAX:911111111'),
    card('KIND:group', 'FN:Regulars'),
    card('EMAIL:a@example.com'),
  ];
  expect(await clientsIn(cards.join(''))).toEqual([['Bar Sol', null, ''], 'noName']);
});

test('a name with broken letters is not imported', async () => {
  const broken = (charset) => card(`FN;CHARSET=${charset};ENCODING=QUOTED-PRINTABLE:Jo=C3`);
  expect(await clientsIn(broken('UTF-8') + broken('X-UNKNOWN'))).toEqual(['garbled', 'garbled']);
});

test('a file that stops inside a card is refused', async () => {
  await expect(read(`${card('FN:Ana')}BEGIN:VCARD\r\nFN:Ev`)).rejects.toMatchObject({
    code: 'cutShort',
  });
});
