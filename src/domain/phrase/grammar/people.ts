import { rule, WINS_TIES, type Rule } from '../rules';

export const PEOPLE_AND_SERVICE_RULES: Rule[] = [
  // Mr Beard
  rule('name', ['title', 'name'], ([, name]) => ({ ...name, unsure: false })),
  rule('name', ['with', 'name'], ([, name]) => ({ ...name, aside: 'with' }), -0.8),
  rule('barber', ['with', 'barberName'], ([, id]) => id),
  // A client's "hi Carlos" is addressed to the barber.
  rule('barber', ['greeting', 'barberName'], ([, id]) => id),

  rule('services', ['services', 'and', 'services'], ([first, , rest]) => ({
    ids: [...first.ids, ...rest.ids],
  })),
  // "A las diez para una barba" is not ten to one.
  rule('services', ['to', 'article', 'services'], ([, , services]) => services, WINS_TIES),

  // two people
  rule('idiom', ['number', 'counted'], () => 'counted', -3),
];
