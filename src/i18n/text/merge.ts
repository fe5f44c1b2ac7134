import { catalogue } from '../catalogue';

export const mergeText = catalogue({
  title: { en: 'Merge clients', es: 'Unir clientes', pt: 'Juntar clientes' },
  likely: { en: 'Likely duplicates', es: 'Posibles duplicados', pt: 'Possíveis duplicados' },
  noneLikely: {
    en: 'No likely duplicates',
    es: 'No parece haber duplicados',
    pt: 'Nenhum duplicado à vista',
  },
  noneLikelyHint: {
    en: 'If someone is in your book under two different names, choose the records yourself.',
    es: 'Si alguien figura con dos nombres distintos, elige tú las fichas.',
    pt: 'Se alguém aparece com dois nomes diferentes, escolha as duas fichas.',
  },
  samePhone: { en: 'Same phone', es: 'Mismo teléfono', pt: 'Mesmo telefone' },
  sameName: { en: 'Same name', es: 'Mismo nombre', pt: 'Mesmo nome' },
  chooseTwo: { en: 'Choose two records', es: 'Elegir dos fichas', pt: 'Escolher duas fichas' },
  chooseOther: {
    en: 'Choose the other record',
    es: 'Elegir la otra ficha',
    pt: 'Escolher a outra ficha',
  },
  firstRecord: {
    en: 'Choose the first record',
    es: 'Elegir la primera ficha',
    pt: 'Escolher a primeira ficha',
  },
  sameRecord: {
    en: 'That is the same record. Choose another.',
    es: 'Es la misma ficha. Elige otra.',
    pt: 'Essa é a mesma ficha. Escolha outra.',
  },
  question: {
    en: 'Merge these two?',
    es: '¿Unir estas dos fichas?',
    pt: 'Juntar estas duas fichas?',
  },
  visitCount: {
    en: ['{{count}} visit', '{{count}} visits'],
    es: ['{{count}} visita', '{{count}} visitas'],
    pt: ['{{count}} visita', '{{count}} visitas'],
  },
  keepName: { en: 'Name to keep', es: 'Nombre que se queda', pt: 'Nome que fica' },
  keepPhone: { en: 'Phone to keep', es: 'Teléfono que se queda', pt: 'Telefone que fica' },
  means: {
    en: 'All their appointments and notes are kept. A name or phone that you don’t keep goes in the notes.',
    es: 'Se conservan todas sus citas y notas. El nombre o teléfono que no elijas va a las notas.',
    pt: 'Todos os agendamentos e observações são mantidos. O nome ou telefone que não ficar vai para as observações.',
  },
  notesTooLong: {
    en: 'Together, their notes are too long for one client. Shorten one of them first, so that nothing is lost.',
    es: 'Juntas, sus notas no caben en una ficha. Acorta antes una de ellas para no perder nada.',
    pt: 'Juntas, as observações não cabem em uma ficha. Encurte uma delas antes, para não perder nada.',
  },
  merge: { en: 'Merge', es: 'Unir', pt: 'Juntar' },
  merged: {
    en: 'Merged into {{name}}',
    es: 'Fichas unidas en {{name}}',
    pt: 'Fichas reunidas em {{name}}',
  },
});
