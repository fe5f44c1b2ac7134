// Each field's rule stands here once, for forms, commands and backups. Messages are refusal codes.
import * as v from 'valibot';
import { hoursFault } from './hours';
import { LANGUAGES, MESSAGING_APPS, PAYMENT_METHODS, RATINGS, SLOT_STEPS } from './model';
import { MAX_PRICE } from './money';
import { Refusal, type RefusalCode } from './refusal';
import { wellFormed } from './text';
import { at, DAY, dayFrom, WEEKDAYS } from './time';

export const MAX_LENGTH = {
  name: 40,
  clientName: 60,
  shopName: 60,
  notes: 2000,
  note: 120,
  requestText: 2000,
};
export const MAX_LINES = 20;
export const MAX_CLEANUP_MIN = 120;
export const LAST_DAY = dayFrom(2200, 1, 1);

export const whole = (min: number, max: number, code: RefusalCode): v.GenericSchema<number> =>
  v.custom<number>(
    (value) => Number.isInteger(value) && min <= (value as number) && (value as number) <= max,
    code,
  );

export const text = (max: number): v.GenericSchema<string> =>
  v.pipe(v.string(), v.transform(wellFormed), v.maxLength(max, 'tooLong'));

export const name = (max: number): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.transform((typed) => wellFormed(typed).replace(/\s+/g, ' ').trim()),
    v.nonEmpty('required'),
    v.maxLength(max, 'tooLong'),
  );

export const id = v.pipe(v.string(), v.nonEmpty('required'), v.maxLength(128, 'tooLong'));
export const phone = v.pipe(v.string(), v.regex(/^\+[1-9]\d{5,14}$/, 'badPhone'));
export const price = whole(0, MAX_PRICE, 'badPrice');
export const duration = whole(5, 480, 'badDuration');
const rate = whole(0, 10_000, 'badRate');
export const notes = text(MAX_LENGTH.notes);
export const wallTime = whole(0, at(LAST_DAY), 'badDate');

const timeOfDay = whole(0, DAY, 'invalid');

const dayHours = v.pipe(
  v.object({
    open: timeOfDay,
    close: timeOfDay,
    breaks: v.array(v.object({ start: timeOfDay, end: timeOfDay })),
  }),
  v.check(
    (hours) => hoursFault(hours) === null,
    ({ input }) => hoursFault(input) ?? 'invalid',
  ),
);

export const week = v.pipe(v.array(v.nullable(dayHours)), v.length(7));

const offerFields = {
  name: name(MAX_LENGTH.name),
  price,
  durationMin: duration,
  processingAfterMin: v.optional(whole(0, 480, 'badProcessing'), 0),
  processingMin: v.optional(whole(0, 480, 'badProcessing'), 0),
  cleanupMin: v.optional(whole(0, MAX_CLEANUP_MIN, 'badCleanup'), 0),
};

export const serviceSchema = v.pipe(
  v.object(offerFields),
  v.forward(
    v.check(
      ({ durationMin, processingAfterMin: after, processingMin }) =>
        processingMin === 0 || (after > 0 && after + processingMin < durationMin),
      'badProcessing',
    ),
    ['processingMin'],
  ),
);

export const lineSchema = v.object({ serviceId: id, ...offerFields });

export const barberSchema = v.object({
  name: name(MAX_LENGTH.name),
  color: v.pipe(v.string(), v.hexColor()),
  week: v.nullish(week, null),
  commissionRate: v.nullish(rate, null),
  phone: v.nullish(phone, null),
});

export const clientSchema = v.object({
  name: name(MAX_LENGTH.clientName),
  phone: v.nullish(phone, null),
  rating: v.optional(v.picklist(RATINGS), 'none'),
  notes: v.optional(notes, ''),
  contactRef: v.nullish(text(256), null),
});

export const exceptionSchema = v.pipe(
  v.object({
    barberId: v.nullable(id),
    kind: v.picklist(['off', 'open']),
    start: wallTime,
    end: wallTime,
    note: v.optional(text(MAX_LENGTH.note), ''),
  }),
  v.check(({ start, end }) => start < end, 'endsBeforeStart'),
);

export const settingsSchema = v.object({
  shopName: name(MAX_LENGTH.shopName),
  ownerPhone: v.nullable(phone),
  week,
  slotStepMin: v.picklist(SLOT_STEPS),
  alertTime: whole(0, DAY - 1, 'invalid'),
  alertsOn: v.boolean(),
  alertHidesNames: v.boolean(),
  requestText: text(MAX_LENGTH.requestText),
  messagingApp: v.picklist(MESSAGING_APPS),
  language: v.picklist(LANGUAGES),
  country: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  countryConfirmed: v.boolean(),
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  weekStart: v.picklist(WEEKDAYS),
  hour12: v.boolean(),
  guideDone: v.boolean(),
  analyticsOn: v.boolean(),
});

export const draftSchema = v.object({
  /** A known client's id, a client to create with the appointment, or null for a walk-in. */
  client: v.lazy((input) => (typeof input === 'string' ? id : v.nullable(clientSchema))),
  barberId: id,
  start: wallTime,
  lines: v.pipe(v.array(lineSchema), v.maxLength(MAX_LINES, 'tooManyServices')),
  /** The length when there is no service. One slot step if absent. */
  lengthMin: v.optional(whole(1, DAY, 'overADay')),
  notes: v.optional(notes, ''),
});

export const paymentSchema = v.object({
  paymentMethod: v.nullable(v.picklist(PAYMENT_METHODS)),
  tip: price,
});

export type Draft = v.InferInput<typeof draftSchema>;
export type BarberInput = v.InferInput<typeof barberSchema>;
export type ClientInput = v.InferInput<typeof clientSchema>;
export type ServiceInput = v.InferInput<typeof serviceSchema>;
export type ExceptionInput = v.InferInput<typeof exceptionSchema>;

const AS_CODES = { abortPipeEarly: true, message: 'invalid' };

/** Why each field would be refused, if any would. A fault of no single field is under `form`. */
export function faultsIn(
  schema: v.GenericSchema,
  input: unknown,
): Record<string, RefusalCode> | undefined {
  const { issues } = v.safeParse(schema, input, AS_CODES);
  return (
    issues &&
    Object.fromEntries(
      issues.map(({ path, message }) => [String(path?.[0].key ?? 'form'), message as RefusalCode]),
    )
  );
}

/** The cleaned value, or a refusal. */
export function valid<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
  const result = v.safeParse(schema, input, AS_CODES);
  if (!result.success) throw new Refusal(result.issues[0].message as RefusalCode);
  return result.output;
}
