// The backup file, field by field. Export and restore both follow this one description.
import * as v from 'valibot';
import { LANGUAGES, STATUSES, type Settings } from '../../domain/model';
import { MESSAGE_KINDS } from '../../domain/outbox';
import * as rules from '../../domain/schemas';
import { templateSchema } from '../../domain/templates';
import { DAY } from '../../domain/time';
import { wantSchema } from '../../domain/waitlist';
import { WIPED, withSearchKeys } from '../clients';
import { DEFAULT_SETTINGS } from '../shop';
import * as field from './fields';
import {
  flag,
  from,
  id,
  money,
  orElse,
  orNull,
  plain,
  reference,
  stamp,
  type Field,
} from './fields';
import type { Table } from './pages';

export const FORMAT = 'agenda-backup';
export const VERSION = 1;

type Fields = Record<string, Field>;
type Values<Own extends Fields> = { [Name in keyof Own]: v.InferOutput<Own[Name]['read']> };

/** One kind of record, and the table that holds it. */
export interface Part<Own extends Fields = Fields> {
  table: Table;
  fields: Own;
  /** What no two records may share. The id, unless given. */
  key?: keyof Own & string;
  /** Set when the key need differ only between records that share this field. */
  within?: keyof Own & string;
  /** The fields that hold the id of a record in another table. */
  refers?: { [Name in keyof Own]?: Table };
  /** Checks the rules that span several fields, and names the field to blame. */
  faultIn?(record: Values<Own>): string | false | undefined;
  /** For a table whose columns are not simply the fields. */
  rowOf?(record: Values<Own>): object;
}

const part = <Own extends Fields>(own: Part<Own>): Part => own as unknown as Part;

const faultyField = (schema: v.GenericSchema, record: object): string | undefined =>
  Object.keys(rules.faultsIn(schema, record) ?? {})[0];

type Hours = Values<{ breaks: typeof field.breaks }> & {
  workHours: v.InferOutput<typeof field.workHours.read> | null;
};

const faultInHours = ({ workHours, breaks }: Hours): string | false =>
  workHours !== null && !v.is(rules.week, field.weekOf(workHours, breaks)) && 'workHours';

const barber = rules.barberSchema.entries;
const client = rules.clientSchema.entries;
const offer = rules.lineSchema.entries;
const setting = rules.settingsSchema.entries;
const want = wantSchema.entries;

const notes = orElse(plain(rules.notes), '');
const timing = {
  processingAfterMin: plain(offer.processingAfterMin),
  processingMin: plain(offer.processingMin),
  cleanupMin: plain(offer.cleanupMin),
};

/** The file's lists by name, each after those it refers to. */
export const LISTS: Record<string, Part> = {
  barbers: part({
    table: 'barbers',
    fields: {
      id,
      name: plain(barber.name),
      color: plain(barber.color),
      active: flag,
      createdAt: stamp,
      workHours: orNull(field.workHours),
      breaks: field.breaks,
      commissionRate: plain(barber.commissionRate),
      phone: field.phone,
    },
    faultIn: faultInHours,
    rowOf: ({ workHours, breaks, ...rest }) => ({
      ...rest,
      week: workHours && field.weekOf(workHours, breaks),
    }),
  }),

  services: part({
    table: 'services',
    fields: {
      id,
      name: plain(offer.name),
      durationMin: plain(offer.durationMin),
      price: money,
      active: flag,
      ...timing,
    },
    faultIn: (record) => faultyField(rules.serviceSchema, record),
  }),

  clients: part({
    table: 'clients',
    fields: {
      id,
      name: plain(v.union([client.name, v.literal('')])),
      phone: field.phone,
      rating: plain(client.rating),
      notes,
      contactRef: plain(client.contactRef),
      deleted: flag,
      createdAt: stamp,
      lastMessagedAt: orNull(stamp),
      snoozedUntil: orNull(field.day),
    },
    faultIn: ({ name, deleted }) => name === '' && !deleted && 'name',
    rowOf: (record) => withSearchKeys(record.deleted ? { ...record, ...WIPED } : record),
  }),

  appointments: part({
    table: 'appointments',
    fields: {
      id,
      clientId: orNull(reference),
      barberId: reference,
      start: field.wallTime,
      end: field.wallTime,
      status: plain(v.picklist(STATUSES)),
      notes,
      totalPrice: field.total,
      reminderSentAt: orNull(stamp),
      createdAt: stamp,
      updatedAt: stamp,
      paymentMethod: orNull(plain(rules.paymentSchema.entries.paymentMethod)),
      tip: orElse(money, 0),
      commissionRate: plain(barber.commissionRate),
      seriesId: orNull(id),
    },
    refers: { clientId: 'clients', barberId: 'barbers' },
    faultIn: ({ start, end }) =>
      v.is(rules.wallTime, start) ? (end <= start || end - start > DAY) && 'end' : 'start',
  }),

  appointmentServices: part({
    table: 'lines',
    fields: {
      appointmentId: reference,
      serviceId: reference,
      nameSnapshot: from('name', plain(offer.name)),
      durationSnapshot: from('durationMin', plain(offer.durationMin)),
      priceSnapshot: from('price', money),
      order: from('position', plain(rules.whole(0, 9999, 'invalid'))),
      ...timing,
    },
    key: 'order',
    within: 'appointmentId',
    refers: { appointmentId: 'appointments', serviceId: 'services' },
    rowOf: (line) => ({
      appointmentId: line.appointmentId,
      position: line.order,
      serviceId: line.serviceId,
      name: line.nameSnapshot,
      durationMin: line.durationSnapshot,
      price: line.priceSnapshot,
      processingAfterMin: line.processingAfterMin,
      processingMin: line.processingMin,
      cleanupMin: line.cleanupMin,
    }),
  }),

  templates: part({
    table: 'templates',
    fields: {
      id,
      name: plain(templateSchema.entries.name),
      body: plain(templateSchema.entries.body),
      isDefault: flag,
    },
  }),

  exceptions: part({
    table: 'exceptions',
    fields: {
      id,
      barberId: orNull(reference),
      kind: plain(rules.exceptionSchema.entries.kind),
      start: field.wallTime,
      end: field.wallTime,
      note: plain(rules.exceptionSchema.entries.note),
    },
    refers: { barberId: 'barbers' },
    faultIn: (record) => faultyField(rules.exceptionSchema, record)?.replace('form', 'end'),
  }),

  outbox: part({
    table: 'outbox',
    fields: {
      appointmentId: reference,
      kind: plain(v.picklist(MESSAGE_KINDS)),
      queuedAt: stamp,
    },
    key: 'appointmentId',
    refers: { appointmentId: 'appointments' },
  }),

  waitlist: part({
    table: 'waitlist',
    fields: {
      id,
      clientId: reference,
      barberId: orNull(reference),
      serviceIds: field.listOf(id, want.serviceIds),
      days: field.listOf(field.day, want.days),
      partOfDay: plain(want.partOfDay),
      createdAt: stamp,
    },
    refers: { clientId: 'clients', barberId: 'barbers' },
  }),
};

/** The lists that this app adds to the format. A file may leave them out. */
export const OPTIONAL_LISTS = ['exceptions', 'outbox', 'waitlist'];

/** As much of the language and country as the tag names and the app knows. */
function regionIn(locale: string): Partial<Settings> {
  const [first, ...rest] = locale.split(/[-_]/);
  const language = LANGUAGES.find((known) => known === first?.toLowerCase());
  const country = rest.find((tag) => /^[a-z]{2}$/i.test(tag))?.toUpperCase();
  return { ...(language && { language }), ...(country && { country }) };
}

/** Its row lacks whatever the file does not say of the region, which then stays as it is. */
export const SETTINGS = part({
  table: 'settings',
  fields: {
    shopName: plain(setting.shopName),
    ownerPhone: from(`coalesce(ownerPhone, '')`, field.phone),
    workHours: field.workHours,
    slotStepMin: plain(setting.slotStepMin),
    alertTime: { ...field.timeOfDay, read: v.pipe(field.timeOfDay.read, setting.alertTime) },
    alertsOn: flag,
    requestText: plain(setting.requestText),
    guideDone: flag,
    locale: from(`language || '-' || country`, plain(rules.text(35))),
    analyticsOn: flag,
    breaks: field.breaks,
    alertHidesNames: orElse(flag, DEFAULT_SETTINGS.alertHidesNames),
    messagingApp: orElse(plain(setting.messagingApp), DEFAULT_SETTINGS.messagingApp),
    countryConfirmed: orElse(flag, DEFAULT_SETTINGS.countryConfirmed),
    currency: plain(v.exactOptional(setting.currency)),
    weekStart: plain(v.exactOptional(setting.weekStart)),
    hour12: { ...flag, read: v.exactOptional(flag.read) },
  },
  faultIn: faultInHours,
  rowOf: ({ workHours, breaks, locale, ...rest }): Partial<Settings> => ({
    ...rest,
    ...regionIn(locale),
    week: field.weekOf(workHours, breaks),
  }),
});
