import { catalogue } from '../catalogue';

export const pickerText = catalogue({
  previousMonth: { en: 'Previous month', es: 'Mes anterior', pt: 'Mês anterior' },
  nextMonth: { en: 'Next month', es: 'Mes siguiente', pt: 'Próximo mês' },
  hour: { en: 'Hour', es: 'Hora', pt: 'Hora' },
  minute: { en: 'Minutes', es: 'Minutos', pt: 'Minutos' },
  useTime: { en: 'Use {{time}}', es: 'Usar {{time}}', pt: 'Usar {{time}}' },
  search: { en: 'Search', es: 'Buscar', pt: 'Buscar' },
  nothingFound: { en: 'Nothing found', es: 'Sin resultados', pt: 'Nada encontrado' },
  searchClients: {
    en: 'Search by name or phone',
    es: 'Busca por nombre o teléfono',
    pt: 'Busque por nome ou telefone',
  },
  addAsClient: {
    en: 'Add “{{name}}” as a new client',
    es: 'Añadir a «{{name}}» como cliente',
    pt: 'Adicionar “{{name}}” como cliente',
  },
  withProcessing: { en: '{{time}} processing', es: '{{time}} de espera', pt: '{{time}} de pausa' },
  withCleanup: { en: '{{time}} clean-up', es: '{{time}} de limpieza', pt: '{{time}} de limpeza' },
  showMore: { en: '{{number}} more', es: '{{number}} más', pt: 'Mais {{number}}' },

  discardTitle: {
    en: 'Discard your changes?',
    es: '¿Descartar los cambios?',
    pt: 'Descartar as alterações?',
  },
  discard: { en: 'Discard', es: 'Descartar', pt: 'Descartar' },
  keepEditing: { en: 'Keep editing', es: 'Seguir editando', pt: 'Continuar editando' },

  clashTitle: { en: 'Double booking', es: 'Citas solapadas', pt: 'Conflito de horário' },
  taken: {
    en: 'This time is already taken by {{client}} ({{span}})',
    es: 'Esta hora ya está ocupada por {{client}} ({{span}})',
    pt: 'Este horário já está ocupado por {{client}} ({{span}})',
  },
  saveAnyway: { en: 'Save anyway', es: 'Guardar igualmente', pt: 'Salvar mesmo assim' },
  beforeSaving: { en: 'Before you save', es: 'Antes de guardar', pt: 'Antes de salvar' },

  countryTitle: {
    en: 'Is this the right country?',
    es: '¿Es este el país correcto?',
    pt: 'O país está certo?',
  },
  countryAssumed: {
    en: 'Numbers without + are read as numbers in: {{country}}.',
    es: 'Los números sin + se leen como números de: {{country}}.',
    pt: 'Números sem + são lidos como números de: {{country}}.',
  },
  countryRight: { en: 'That’s right', es: 'Es correcto', pt: 'Está certo' },
  changeCountry: { en: 'Change country', es: 'Cambiar de país', pt: 'Mudar o país' },
  sharedPhone: {
    en: 'This number also belongs to {{names}}.',
    es: 'Este número también es de {{names}}.',
    pt: 'Este número também é de {{names}}.',
  },
});
