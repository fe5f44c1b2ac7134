import { addBarber, editBarber, reactivateBarber, removeBarber } from '../../../src/book/barbers';
import { removeException, saveException } from '../../../src/book/exceptions';
import {
  addService,
  editService,
  reactivateService,
  removeService,
} from '../../../src/book/services';
import { updateSettings } from '../../../src/book/shop';
import { cleanName, need } from '../reference';
import { command } from '../step';

const anyBarber = (any) => ({
  name: any.name(),
  color: any.pick(['#2E8570', '#3F7CC0']),
  week: any.orNull(any.week()),
  commissionRate: any.orNull(any.int(0, 10_000)),
  phone: any.phone(),
});

const anyService = (any) => ({
  name: any.name(),
  price: any.price(),
  durationMin: any.orWrong(any.pick([30, 45, 90, 480]), 4, 20),
  processingAfterMin: 10,
  processingMin: any.pick([0, 15]),
  cleanupMin: any.pick([0, 0, 10, 120]),
});

const anySettings = (any) => ({
  shopName: any.name(),
  ownerPhone: any.phone(),
  week: any.week(),
  slotStepMin: any.pick([5, 10, 15, 30]),
  alertTime: any.int(0, 1439),
  alertsOn: any.flag(),
  alertHidesNames: any.flag(),
  requestText: any.notes(),
  messagingApp: any.pick(['whatsapp', 'sms', 'telegram']),
  language: any.pick(['en', 'es', 'pt']),
  country: any.pick(['BR', 'GB', 'NP']),
  countryConfirmed: any.flag(),
  currency: any.pick(['BRL', 'JPY']),
  weekStart: any.int(0, 6),
  hour12: any.flag(),
  guideDone: any.flag(),
});

function anyException(any) {
  const start = any.start();
  return {
    ...any.some({ id: any.id('exceptions') }),
    barberId: any.orNull(any.row('barbers').id),
    kind: any.pick(['off', 'open']),
    start,
    end: start + any.orWrong(any.pick([30, 1440, 5000]), 0),
    note: any.notes().slice(0, 120),
  };
}

const cleanBarber = (barber) => ({ ...barber, name: cleanName(barber.name, 40) });

function cleanService(service) {
  const { price, durationMin, processingAfterMin, processingMin } = service;
  const name = cleanName(service.name, 40);
  need(Number.isInteger(price) && price >= 0, 'badPrice');
  need(durationMin >= 5, 'badDuration');
  need(!processingMin || processingAfterMin + processingMin < durationMin, 'badProcessing');
  return { ...service, name };
}

function retire(ref, table, id, inUse) {
  if (inUse) ref.change(table, id, { active: false });
  else ref.drop(table, (row) => row.id === id);
  return inUse ? 'archived' : 'deleted';
}

function retireBarber(ref, id) {
  const isOwn = ({ barberId }) => barberId === id;
  const another = ref.records.barbers.some((barber) => barber.active && barber.id !== id);
  need(another, 'lastBarber');
  const inUse = ref.records.appointments.some(isOwn);
  if (!inUse) {
    ref.drop('exceptions', isOwn);
    ref.changeAll('waitlist', isOwn, { barberId: null });
  }
  return retire(ref, 'barbers', id, inUse);
}

function retireService(ref, id) {
  const booked = ref.records.lines.some(({ serviceId }) => serviceId === id);
  const wanted = ref.records.waitlist.some(({ serviceIds }) => serviceIds.includes(id));
  return retire(ref, 'services', id, booked || wanted);
}

const editing = (operation, table, anyFields, clean) =>
  command(
    operation,
    (any) => ({ id: any.id(table), ...any.some(anyFields(any)) }),
    (ref, edit) => ref.change(table, edit.id, clean({ ...ref.get(table, edit.id), ...edit })),
  );

const reactivating = (operation, table) =>
  command(
    operation,
    (any) => any.id(table),
    (ref, id) => ref.change(table, id, { active: true }),
  );

export const removing = (operation, table) =>
  command(
    operation,
    (any) => any.id(table),
    (ref, id) => ref.drop(table, (row) => row.id === id),
  );

export const shopSteps = [
  command(addBarber, anyBarber, (ref, barber) =>
    ref.add('barbers', { ...cleanBarber(barber), active: true, createdAt: ref.stamp }),
  ),
  editing(editBarber, 'barbers', anyBarber, cleanBarber),
  command(removeBarber, (any) => any.id('barbers'), retireBarber),
  reactivating(reactivateBarber, 'barbers'),

  command(addService, anyService, (ref, service) =>
    ref.add('services', { ...cleanService(service), active: true }),
  ),
  editing(editService, 'services', anyService, cleanService),
  command(removeService, (any) => any.id('services'), retireService),
  reactivating(reactivateService, 'services'),

  command(
    updateSettings,
    (any) => any.some(anySettings(any)),
    (ref, { shopName = ref.settings.shopName, ...rest }) =>
      ref.change('settings', 1, { ...rest, shopName: cleanName(shopName, 60) }),
  ),

  command(saveException, anyException, (ref, exception) => {
    need(exception.start < exception.end, 'endsBeforeStart');
    if (exception.id) ref.change('exceptions', exception.id, exception);
    else ref.add('exceptions', exception);
  }),
  removing(removeException, 'exceptions'),
];
