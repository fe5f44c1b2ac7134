import { candidatesIn, clientsIn, read } from '../../../test/import-files';
import { MAX_FILE_MB, MAX_RECORDS } from './limits';
import { readFile } from './read-file';

const JOSE = ['José Muñoz', '+34612345678', 'Low fade, no gel'];
const MARIA = ['María O’Brien', '+34699111222', ''];
const CLEAN =
  'Name,Phone,Notes\nJosé Muñoz,612345678,"Low fade, no gel"\nMaría O’Brien,699111222,\n';
const SEMICOLONS = 'José Muñoz;612345678;Low fade, no gel\nMaría O’Brien;699111222;\n';

const SAVES = {
  'UTF-8': CLEAN,
  'Excel’s CSV UTF-8': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
  'Windows-1252': Buffer.from(CLEAN.replace('’', '\x92'), 'latin1'),
  'Excel’s Unicode text': Buffer.from(
    `\ufeffName\tPhone\tNotes\n${SEMICOLONS.replaceAll(';', '\t')}`,
    'utf16le',
  ),
  'big-endian UTF-16': Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16(),
  'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
  'split accents': CLEAN.normalize('NFD'),
  'no header': SEMICOLONS,
  'a title and no header': `Mis clientes\n${SEMICOLONS}`,
  'a separator hint': `sep=;\n${SEMICOLONS}`,
  'a title, empty rows and a total': `Clientes;;\n;;\nNOMBRE Y APELLIDOS;Nº DE TELÉFONO;Observaciones\n${SEMICOLONS};;\nTotal;2;\n`,
  'a letterhead': `Barbearia;912345678\nCliente;Celular / WhatsApp;Obs.\n${SEMICOLONS}`,
  'a repeated header': CLEAN.replace('María', 'Name,Phone,Notes\nMaría'),
  'spaces after commas': CLEAN.replace(/,(?! )/g, ', '),
  'an unquoted comma in the last column': CLEAN.replaceAll('"', ''),
  'numbers dressed by a spreadsheet': CLEAN.replace('612345678', '612345678.0').replace(
    '699111222',
    '="699111222"',
  ),
  'headers in code style': CLEAN.replace('Name,Phone,Notes', 'full_name,phoneNumber,client_notes'),
  Fresha:
    'Client ID,First Name,Last Name,Full Name,Blocked,Telephone,Mobile Number,Accepts SMS Marketing,Note\n71234567,José,Muñoz,José Muñoz,No,34912345678,34612345678,Yes,"Low fade, no gel"\n71234568,María,O’Brien,María O’Brien,No,34 699 11 12 22,,No,',
  Square:
    'Reference ID,First Name,Last Name,Email Address,Phone Number,Nickname,Company Name,Memo\n,José,Muñoz,j@example.com,\'+34612345678,Pepe,,"Low fade, no gel"\n,María,O’Brien,,699 11 12 22,,,',
  Google:
    'First Name,Middle Name,Last Name,Phonetic First Name,Notes,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value\nJosé,,Muñoz,Hosay,"Low fade, no gel",Work Fax,911111111,Home,912345678 ::: +34 612 34 56 78\nMaría,O’Brien,,,,Work,655555555,* Mobile,699111222',
  'older Google':
    'Name,Given Name,Family Name,Notes,Phone 1 - Type,Phone 1 - Value\nJosé Muñoz,José,Muñoz,"Low fade, no gel",Mobile,612345678\nMaría O’Brien,,,,Mobile,699111222',
  Outlook:
    'First Name,Last Name,Assistant\'s Phone,Business Fax,Business Phone,Home Phone,Mobile Phone,Notes\nJosé,Muñoz,622222222,911111111,633333333,912345678,612345678,"Low fade, no gel"\nMaría,O’Brien,,911111111,,699111222,,',
};

test.each(Object.entries(SAVES))('a list gives the same clients with %s', async (_, content) => {
  expect(await clientsIn(content)).toEqual([JOSE, MARIA]);
});

test.each([
  ['Apellidos;Nombre;Móvil\nMuñoz Gil;José;612345678', 'José Muñoz Gil'],
  ['Nombre;Apellido 1;Apellido 2;Tlf.\nJosé;Muñoz;Gil;612345678', 'José Muñoz Gil'],
  ['Nome;Apelido;Telemóvel\nJoão;Silva;612345678', 'João Silva'],
  ['Nome;Apelido;Contato\nJoão Silva;Jota;612345678', 'João Silva'],
  ['Nº;Cliente;Número\n1;José Gil;612345678', 'José Gil'],
  ['Quién;Teléfono\nJosé Gil;612345678', 'José Gil'],
  ['1,José,Gil,612345678,2020-01-03', 'José Gil'],
  ['612345678;Gil, José', 'Gil, José'],
  ['José Gil Soto - 612 34 56 78', 'José Gil Soto'],
  ['Clientes\nJosé: +34612345678', 'José'],
])('columns are found in %j', async (content, name) => {
  expect(await clientsIn(content)).toEqual([[name, '+34612345678', '']]);
});

test('a plain list of names is read, and a note is not taken for a header', async () => {
  expect(await clientsIn('Ana\nLuis Gil')).toEqual([
    ['Ana', null, ''],
    ['Luis Gil', null, ''],
  ]);
  expect(await clientsIn('Ana,,no phone\nLuis,612345678,')).toHaveLength(2);
});

test('a foreign number is read without its +, but a short mistyped one is not sent abroad', async () => {
  expect(await clientsIn('Name,Phone\nAna,447400123456\nRui,987654321', 'BR')).toEqual([
    ['Ana', '+447400123456', ''],
    ['Rui', null, '987654321'],
  ]);
});

test('a country or area code in its own column is used', async () => {
  expect(await clientsIn('Nome;CPF;DDD;Celular\nRui;12345678901;11;987654321', 'BR')).toEqual([
    ['Rui', '+5511987654321', ''],
  ]);
  expect(
    await clientsIn('Name,Country code,Phone\nRui,351,912345678\nAl,+44,07400 123456'),
  ).toEqual([
    ['Rui', '+351912345678', ''],
    ['Al', '+447400123456', ''],
  ]);
});

test('what cannot be trusted is reported, not guessed', async () => {
  const rows = [
    'Ana;3.46123E+10;',
    'Eva;3,4612345678E+10;912345678',
    ';612345678;',
    'JosÃ©;;',
    'Iván;;',
    'JOÃO;;',
    'Žana;;',
    'Inês;;',
  ];
  const found = await clientsIn(['Name;Mobile;Telephone', ...rows].join('\n'));
  expect(found.slice(0, 4)).toEqual(['exponent', 'exponent', 'noName', 'garbled']);
  expect(found.slice(4).map(([name]) => name)).toEqual(['Iván', 'JOÃO', 'Žana', 'Inês']);
});

test('a name too long for a client is kept whole in the notes', async () => {
  const name = 'Ana '.repeat(20).trim();
  const [{ client, remark }] = await candidatesIn(`Name,Phone\n${name},612345678`);
  expect([client.name.length, client.notes, remark]).toEqual([59, name, 'clipped']);
});

test('a blocked client is rated problematic', async () => {
  const found = await candidatesIn('First Name,Blocked\nAna,Yes\nEva,No');
  expect(found.map(({ client }) => client.rating)).toEqual(['problematic', 'none']);
});

test.each([
  ['empty', ' \n'],
  ['empty', 'Name,Phone\n'],
  ['archive', 'PK\x03\x04\x14\0'],
  ['archive', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['backup', '{"format":"agenda-backup"}'],
  ['unknownKind', '<html><body>Sign in</body></html>'],
  ['unknownKind', Buffer.from('89504e470d0a1a0a0000000d49484452000001000000010008060000', 'hex')],
  ['unknownKind', Buffer.from(CLEAN, 'utf16le')],
  ['wrongEncoding', Buffer.from('Name\nJos\x8e Mu\x96oz\nMar\x92a', 'latin1')],
  ['tooManyRecords', 'Ana\n'.repeat(MAX_RECORDS + 1)],
])('a file is refused as %s', async (code, content) => {
  await expect(read(content)).rejects.toMatchObject({ code });
});

test('an unclosed quote is refused with its row, since it would swallow the clients after it', async () => {
  await expect(read('Name,Phone\nAna,\n"Eva,612345678\nLuis,')).rejects.toMatchObject({
    code: 'openQuote',
    where: 3,
  });
});

test('a file over the size limit is refused unread', async () => {
  const bytes = jest.fn();
  await expect(readFile({ size: MAX_FILE_MB * 1e6 + 1, bytes }, {})).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(bytes).not.toHaveBeenCalled();
});
