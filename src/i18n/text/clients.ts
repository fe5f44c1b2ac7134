import { catalogue } from '../catalogue';

export const clientText = catalogue({
  addClient: { en: 'Add a client', es: 'Añadir un cliente', pt: 'Adicionar cliente' },
  editClient: { en: 'Edit client', es: 'Editar cliente', pt: 'Editar cliente' },
  importContacts: { en: 'Import contacts', es: 'Importar contactos', pt: 'Importar contatos' },
  noClients: { en: 'No clients yet', es: 'Aún no hay clientes', pt: 'Ainda não há clientes' },
  noClientsHint: {
    en: 'Bring in the people you already cut for, or add them as they book.',
    es: 'Trae a tus clientes de siempre o añádelos cuando pidan cita.',
    pt: 'Traga quem você já atende ou adicione conforme forem agendando.',
  },
  added: { en: '{{name}} added', es: 'Se ha añadido a {{name}}', pt: '{{name}} entrou na lista' },
  privateNotes: { en: 'Only you see these.', es: 'Solo las ves tú.', pt: 'Só você vê.' },
  unrated: { en: 'None', es: 'Ninguna', pt: 'Nenhuma' },
  visits: { en: 'Visits', es: 'Visitas', pt: 'Visitas' },
  spent: { en: 'Total spent', es: 'Gasto total', pt: 'Total gasto' },
  noShows: { en: 'No-shows', es: 'Plantones', pt: 'Faltas' },
  sendMessage: { en: 'Send message', es: 'Escribir', pt: 'Mensagem' },
  coming: { en: 'Coming up', es: 'Próximas citas', pt: 'Próximos horários' },
  history: { en: 'Visit history', es: 'Historial de visitas', pt: 'Histórico de visitas' },
  noHistory: { en: 'No visits yet', es: 'Aún no hay visitas', pt: 'Ainda não há visitas' },
  mergeClient: {
    en: 'Merge with another record',
    es: 'Unir con otra ficha',
    pt: 'Juntar com outra ficha',
  },
  deleteClient: { en: 'Delete client', es: 'Eliminar cliente', pt: 'Excluir cliente' },
  deleteTitle: { en: 'Delete {{name}}?', es: '¿Eliminar a {{name}}?', pt: 'Excluir {{name}}?' },
  deleteMeans: {
    en: 'Their name, phone, notes and rating are wiped. Their appointments stay, shown as “Deleted client”.',
    es: 'Se borran su nombre, teléfono, notas y valoración. Sus citas quedan como «Cliente eliminado».',
    pt: 'Nome, telefone, observações e avaliação são apagados. Os agendamentos ficam como “Cliente excluído”.',
  },
  deleteAndCancel: {
    en: ['Delete and cancel {{count}} booking', 'Delete and cancel {{count}} bookings'],
    es: ['Eliminar y cancelar {{count}} cita', 'Eliminar y cancelar {{count}} citas'],
    pt: ['Excluir e cancelar {{count}} agendamento', 'Excluir e cancelar {{count}} agendamentos'],
  },
  deleteAndKeep: {
    en: 'Delete and keep bookings',
    es: 'Eliminar y mantener las citas',
    pt: 'Excluir e manter os agendamentos',
  },
  clientDeleted: {
    en: 'Client deleted',
    es: 'Se ha eliminado el cliente',
    pt: 'O cliente foi excluído',
  },
});
