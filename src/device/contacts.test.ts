import { requireNativeModule } from 'expo-modules-core';
import { contacts } from './contacts';

// The library's own JavaScript runs; only its native half is replaced.
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const module = {
    requestPermissionsAsync: jest.fn(),
    Contact: Object.assign(function Contact() {}, {
      getCount: jest.fn(),
      getAllDetails: jest.fn(),
      presentAccessPicker: jest.fn(),
    }),
  };
  return {
    ...core,
    requireNativeModule: (name) =>
      name.startsWith('ExpoContacts') ? module : core.requireNativeModule(name),
  };
});

const native = requireNativeModule('ExpoContactsNext');

function addressBook(records) {
  native.Contact.getCount.mockResolvedValue(records.length);
  native.Contact.getAllDetails
    .mockReset()
    .mockImplementation(async (_, { offset, limit }) => records.slice(offset, offset + limit));
}

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: true, accessPrivileges: 'all' }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false, accessPrivileges: 'none' }, 'blocked'],
])('the reply %j means %s', async (reply, access) => {
  native.requestPermissionsAsync.mockResolvedValue(reply);
  expect(await contacts.request()).toBe(access);
});

test('a large address book is read in ordered pages, without notes, and with progress', async () => {
  addressBook(
    Array.from({ length: 1250 }, (_, index) => ({
      id: String(index),
      fullName: 'Ana',
      phones: [],
    })),
  );
  const progress = [];
  expect(await contacts.list((fraction) => progress.push(fraction))).toHaveLength(1250);
  expect(progress).toEqual([0, 0.4, 0.8]);
  expect(native.Contact.getAllDetails).toHaveBeenLastCalledWith(['fullName', 'company', 'phones'], {
    limit: 500,
    offset: 1000,
    sortOrder: 'givenName',
  });
});

test('names, labels and numbers can be missing, and a contact can come twice', async () => {
  const company = {
    id: '1',
    fullName: null,
    company: 'Bar Sol',
    phones: [{ label: 'home' }, { label: null, number: '612' }],
  };
  addressBook([company, company, { id: '2', fullName: null, phones: null }]);
  expect(await contacts.list(() => {})).toEqual([
    { contactRef: '1', name: 'Bar Sol', phones: [{ label: '', number: '612' }] },
    { contactRef: '2', name: '', phones: [] },
  ]);
});

test('an empty address book is empty, and a failed page is not mistaken for the end', async () => {
  addressBook([]);
  expect(await contacts.list(() => {})).toEqual([]);
  addressBook([{ id: '1' }]);
  native.Contact.getAllDetails.mockRejectedValue(new Error('Permission revoked'));
  await expect(contacts.list(() => {})).rejects.toThrow('Permission revoked');
});

test('closing the access picker without sharing anyone is no failure', async () => {
  native.Contact.presentAccessPicker.mockResolvedValue([]);
  await contacts.shareMore();
  expect(native.Contact.presentAccessPicker).toHaveBeenCalled();
});
