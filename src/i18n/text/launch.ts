import { catalogue } from '../catalogue';

export const launchText = catalogue('launch', {
  crashed: { en: 'Something went wrong', es: 'Algo ha fallado', pt: 'Algo deu errado' },
  untouched: {
    en: 'Your appointments and clients have not been touched.',
    es: 'Tus citas y clientes siguen intactos.',
    pt: 'Seus agendamentos e clientes continuam intactos.',
  },
});
