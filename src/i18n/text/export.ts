import { catalogue } from '../catalogue';

export const exportText = catalogue({
  clientsHint: {
    en: 'Name, phone, notes and rating',
    es: 'Nombre, teléfono, notas y valoración',
    pt: 'Nome, telefone, observações e avaliação',
  },
  appointmentsHint: {
    en: 'Time, client, services and takings',
    es: 'Hora, cliente, servicios y cobro',
    pt: 'Horário, cliente, serviços e pagamento',
  },
  hint: {
    en: 'A CSV file that opens in Excel, Numbers or Google Sheets. Free on every plan.',
    es: 'Un archivo CSV que se abre en Excel, Numbers o Google Sheets. Gratis en todos los planes.',
    pt: 'Um arquivo CSV que abre no Excel, Numbers ou Google Planilhas. Grátis em todos os planos.',
  },
  thisMonth: { en: 'This month', es: 'Este mes', pt: 'Este mês' },
  lastMonth: { en: 'Last month', es: 'Mes pasado', pt: 'Mês passado' },
  thisYear: { en: 'This year', es: 'Este año', pt: 'Este ano' },
  lastYear: { en: 'Last year', es: 'Año pasado', pt: 'Ano passado' },
  everything: { en: 'Everything', es: 'Todo', pt: 'Tudo' },
  otherDates: { en: 'Other dates', es: 'Otras fechas', pt: 'Outras datas' },
  clientsAction: {
    en: ['Export {{number}} client', 'Export {{number}} clients'],
    es: ['Exportar {{number}} cliente', 'Exportar {{number}} clientes'],
    pt: ['Exportar {{number}} cliente', 'Exportar {{number}} clientes'],
  },
  appointmentsAction: {
    en: ['Export {{number}} appointment', 'Export {{number}} appointments'],
    es: ['Exportar {{number}} cita', 'Exportar {{number}} citas'],
    pt: ['Exportar {{number}} agendamento', 'Exportar {{number}} agendamentos'],
  },
  nothing: { en: 'Nothing to export', es: 'Nada que exportar', pt: 'Nada para exportar' },
  writing: { en: 'Writing the file…', es: 'Creando el archivo…', pt: 'Criando o arquivo…' },
  start: { en: 'Start', es: 'Inicio', pt: 'Início' },
  end: { en: 'End', es: 'Fin', pt: 'Fim' },
  status: { en: 'Status', es: 'Estado', pt: 'Situação' },
  notWritten: {
    en: 'The file could not be made. Check that the phone has free space and try again.',
    es: 'No se ha podido crear el archivo. Comprueba que queda espacio en el teléfono e inténtalo de nuevo.',
    pt: 'Não foi possível criar o arquivo. Veja se há espaço no celular e tente de novo.',
  },
});
