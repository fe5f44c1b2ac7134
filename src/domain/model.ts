import type { Week } from './hours';
import type { Money } from './money';
import type { Day, Stamp, TimeOfDay, WallTime, Weekday } from './time';

export const LANGUAGES = ['en', 'es', 'pt'] as const;
export const RATINGS = ['none', 'vip', 'reliable', 'problematic'] as const;
export const STATUSES = ['booked', 'done', 'cancelled', 'noshow'] as const;
export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;
export const MESSAGING_APPS = ['whatsapp', 'sms', 'telegram'] as const;
export const SLOT_STEPS = [5, 10, 15, 30] as const;

/** Each keeps a contrast of 3 against both themes' grounds. */
export const BARBER_COLORS = [
  '#2E8570',
  '#3F7CC0',
  '#B0761A',
  '#8C68C2',
  '#C2578A',
  '#6E8530',
  '#2A8799',
  '#8A7663',
] as const;

export type Language = (typeof LANGUAGES)[number];
export type Rating = (typeof RATINGS)[number];
export type Status = (typeof STATUSES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type MessagingApp = (typeof MESSAGING_APPS)[number];
/** Hundredths of a percent: 4000 is 40%. */
export type Rate = number;

export interface Barber {
  id: string;
  name: string;
  color: string;
  active: boolean;
  createdAt: Stamp;
  /** Null follows the shop's hours. */
  week: Week | null;
  commissionRate: Rate | null;
  phone: string | null;
}

/** How a service uses the barber's time. */
export interface Timing {
  /** The client's whole time in the chair, processing included. */
  durationMin: number;
  /** Minutes of work before the processing starts. */
  processingAfterMin: number;
  processingMin: number;
  cleanupMin: number;
}

export interface Service extends Timing {
  id: string;
  name: string;
  price: Money;
  active: boolean;
}

/** A service as it was when booked. Later changes to the catalogue do not reach it. */
export interface Line extends Timing {
  serviceId: string;
  name: string;
  price: Money;
}

export interface Client {
  id: string;
  name: string;
  /** E.164. */
  phone: string | null;
  rating: Rating;
  notes: string;
  contactRef: string | null;
  deleted: boolean;
  createdAt: Stamp;
  lastMessagedAt: Stamp | null;
  snoozedUntil: Day | null;
}

export type ClientSummary = Pick<Client, 'id' | 'name' | 'phone' | 'rating' | 'deleted'>;

export interface Appointment {
  id: string;
  /** Null is a walk-in. */
  clientId: string | null;
  barberId: string;
  start: WallTime;
  end: WallTime;
  status: Status;
  notes: string;
  totalPrice: Money;
  reminderSentAt: Stamp | null;
  createdAt: Stamp;
  updatedAt: Stamp;
  paymentMethod: PaymentMethod | null;
  tip: Money;
  /** The barber's rate at the moment the appointment was marked done. */
  commissionRate: Rate | null;
  /** Shared by the appointments of one repeat. */
  seriesId: string | null;
}

/** An appointment with what is needed to show it. */
export interface Booking extends Appointment {
  lines: Line[];
  client: ClientSummary | null;
}

/** Time off, or a one-off opening, that overrides the weekly hours. */
export interface Exception {
  id: string;
  /** Null is the whole shop. */
  barberId: string | null;
  kind: 'off' | 'open';
  start: WallTime;
  end: WallTime;
  note: string;
}

export interface Template {
  id: string;
  name: string;
  body: string;
  isDefault: boolean;
}

/** The settings that default from the phone. */
export interface Region {
  language: Language;
  /** ISO 3166 alpha-2. */
  country: string;
  /** ISO 4217. */
  currency: string;
  weekStart: Weekday;
  hour12: boolean;
}

export interface Settings extends Region {
  shopName: string;
  ownerPhone: string | null;
  week: Week;
  slotStepMin: (typeof SLOT_STEPS)[number];
  alertTime: TimeOfDay;
  alertsOn: boolean;
  alertHidesNames: boolean;
  /** Empty means the default text in the app's language. */
  requestText: string;
  messagingApp: MessagingApp;
  /** The owner has seen which country numbers without "+" are read in. */
  countryConfirmed: boolean;
  guideDone: boolean;
  analyticsOn: boolean;
}

/** What every screen needs. It is small, so it is always loaded, archived records included. */
export interface Shop {
  settings: Settings;
  barbers: Barber[];
  services: Service[];
}
