import { clientText, phrasebookOf, read, SPOKEN_AT } from '../../../test/phrases';
import { bestOf } from './alternatives';

const SHOPS = {
  en: {
    clients: [
      'John Ames',
      'Maria Bell',
      'Daniel Cho',
      'Ben Long',
      'Ben Okoro',
      'April Diaz',
      'Will Stone',
      'Max Roth',
      'Ed Beard',
      'Sean McKay',
      'Tony',
      'Joe Monday',
    ],
    services: ['Cut', 'Beard'],
    cases: {
      'jon at 4': 'John Ames',
      'shawn mc kay at 4': 'Sean McKay',
      'Okoro at 4': 'Ben Okoro',
      'Ben O at 4': 'Ben Okoro',
      'Ben at 4': 'which: Ben Long, Ben Okoro',
      'Ben, no, Ben Long at 4': 'Ben Long',
      'John and Maria at 4': 'which: John Ames, Maria Bell',
      'John I mean Maria at 4': 'Maria Bell',
      'Mario at 4': 'new Mario',
      'Mario Bell at 4': 'new Mario Bell',
      'danielle at 4': 'new Danielle',
      'john smith at 4': 'new John Smith',
      'John Best at 4': 'new John Best',
      'john best at 4': 'new John Best',
      'john weeks in two weeks': 'new John Weeks',
      'John best at 4': 'which: John Ames',
      'john good for 4': 'John Ames',
      'john, best at 4': 'John Ames',
      'john march 3rd': 'John Ames',
      'will march 3rd at 4': 'Will Stone',
      'john day after tomorrow': 'John Ames',
      'plonk john in at 4': 'which: John Ames',
      'John, wait, not John, at 4': null,
      'somebody at 4': null,
      'April Cho at 4': 'new April Cho',
      'new client John at 4': 'new John',
      'Maria Ball at 4': 'which: Maria Bell',
      'John smith at 4': 'which: John Ames',
      'Tony Ricci at 4': 'which: Tony',
      'april tomorrow at 4': 'April Diaz',
      'April on April 3rd at 4': 'April Diaz',
      'April 3rd at 4': null,
      'Tuesday or Monday at 4': null,
      'put will down at 4': 'Will Stone',
      'Maria will come at 4': 'Maria Bell',
      'Will Friday do?': 'which: Will Stone',
      'Mr Beard at 4 cut': 'Ed Beard',
      'beard at 4': null,
      'how long is a cut?': null,
      'Long time no see': 'which: Ben Long',
      'Danial Cho at 4': 'which: Daniel Cho',
      'can it take an hour max?': 'which: Max Roth',
      'Hi John, anything at 4?': 'which: John Ames',
      'Hi John, it’s Maria. Anything at 4?': 'Maria Bell',
      '[14/01/27, 10:32] Maria Bell: anything at 4?': 'Maria Bell',
    },
  },
  es: {
    clients: ['Helena Vázquez', 'María Gil', 'Domingo Paz', 'Julio Sanz', 'Luis Barba'],
    services: ['Corte', 'Barba'],
    cases: {
      'elena basques a las 4': 'Helena Vázquez',
      'Mario a las 4': 'new Mario',
      'María de la Cruz a las 4': 'new María de la Cruz',
      'maría bueno a las 4': 'new María Bueno',
      'pon a María de la cruz': 'which: María Gil',
      'bueno maría a las 4': 'María Gil',
      'corte a nombre de Helena': 'Helena Vázquez',
      'el turnito de Vázquez a las 4': 'Helena Vázquez',
      'Domingo mañana a las 4': 'Domingo Paz',
      'el domingo a las 4': null,
      'Julio el 20 a las 4': 'Julio Sanz',
      'el 20 de julio a las 4': null,
      'el señor Barba a las 4 corte': 'Luis Barba',
    },
  },
  pt: {
    clients: ['Thiago Souza', 'Bruno Reis', 'Marco Lins', 'Ana da Luz', 'Zé Gonçalves', 'Ivo Maio'],
    services: ['Corte'],
    cases: {
      'tiago sousa às 4': 'Thiago Souza',
      'Bruna às 4': 'new Bruna',
      'Bruno Dias às 4': 'new Bruno Dias',
      'bruno dias às 4': 'new Bruno Dias',
      'bruno confirmou às 4': 'Bruno Reis',
      'o Gonsalves às 4': 'Zé Gonçalves',
      'o Maio às 4': 'Ivo Maio',
      'se puder às 4': null,
      'Ana da Luz às 4': 'Ana da Luz',
      'marca o marco dia 2 de março': 'Marco Lins',
      'dia 2 de março': null,
    },
  },
};

describe.each(Object.entries(SHOPS))('the client in %s', (language, { cases, ...shop }) => {
  const phrasebook = phrasebookOf({ language, ...shop });
  test.each(Object.entries(cases))('%s: %s', (text, client) => {
    expect(read(text, phrasebook).client).toBe(client);
  });
});

test('"with Carlos" is the barber, even when a client is called Carlos', () => {
  const phrasebook = phrasebookOf({ clients: ['Carlos Paz', 'Ana'], barbers: ['Me', 'Carlos'] });
  expect(read('Ana at 4 with Carlos', phrasebook)).toMatchObject({
    client: 'Ana',
    barberId: 'Carlos',
  });
  expect(read('Carlos at 4 with me', phrasebook)).toMatchObject({
    client: 'Carlos Paz',
    barberId: 'Me',
  });
});

describe('the recogniser’s alternatives', () => {
  const phrasebook = phrasebookOf({ clients: ['Tim Ash', 'Tom Bay'], services: ['Cut'] });
  const best = (...alternatives) => bestOf(alternatives, phrasebook, SPOKEN_AT);

  test('the one that makes most sense is kept', () => {
    expect(best('Tim at for cat', 'Tim at four cut', 'Tim at 4 cut').text).toBe('Tim at four cut');
  });

  test.each([
    [['Tim at 4', 'Tom at 4'], 'which: Tim Ash, Tom Bay'],
    [['Kim at 4', 'Tim at 4'], 'which: Tim Ash'],
    [['Tim at 4', 'Kim at 4'], 'Tim Ash'],
    [['Kim at 4', 'Jim at 4'], 'new Kim'],
    [['at 4', 'Tim at 4'], 'which: Tim Ash'],
  ])('%j give %s', (alternatives, client) => {
    expect(clientText(best(...alternatives).client)).toBe(client);
  });
});
