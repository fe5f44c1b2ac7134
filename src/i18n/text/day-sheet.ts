import { catalogue } from '../catalogue';

export const daySheetText = catalogue({
  day: { en: 'Day', es: 'Día', pt: 'Dia' },
  nothingBooked: { en: 'Nothing booked', es: 'Sin citas', pt: 'Nada agendado' },
  dayOff: { en: 'Day off', es: 'Día libre', pt: 'Dia de folga' },
  private: {
    en: 'Clients’ phones, notes and prices are left out.',
    es: 'No incluye teléfonos, notas ni precios.',
    pt: 'Não inclui telefones, observações nem preços.',
  },
  noPhone: {
    en: 'Save a phone for {{name}} and this opens their chat directly.',
    es: 'Guarda el teléfono de {{name}} y su chat se abrirá directamente.',
    pt: 'Salve o telefone de {{name}} para abrir a conversa direto.',
  },
});
