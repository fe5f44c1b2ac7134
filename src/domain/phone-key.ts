/**
 * One key for the spellings of one E.164 number: Mexico's 52 and 521, Argentina's 54 and 549, and
 * a Brazilian mobile with or without its ninth digit.
 */
export const phoneKey = (phone: string): string =>
  phone
    .replace(/^\+521(\d{10})$/, '+52$1')
    .replace(/^\+549(\d{10})$/, '+54$1')
    .replace(/^\+55(\d\d)9([6-9]\d{7})$/, '+55$1$2');
