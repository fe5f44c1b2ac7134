import { catalogue } from '../catalogue';

export const exportText = catalogue('export', {
  notWritten: {
    en: 'The file could not be made. Check that the phone has free space and try again.',
    es: 'No se ha podido crear el archivo. Comprueba que queda espacio en el teléfono y vuelve a intentarlo.',
    pt: 'Não foi possível criar o arquivo. Veja se há espaço no celular e tente de novo.',
  },
});
