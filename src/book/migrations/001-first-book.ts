// Times are wall-clock minutes, money is hundredths and stamps are UTC text: see domain/time.ts.
export const firstBook: readonly string[] = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    shopName TEXT NOT NULL,
    ownerPhone TEXT,
    week TEXT NOT NULL,
    slotStepMin INTEGER NOT NULL,
    alertTime INTEGER NOT NULL,
    alertsOn INTEGER NOT NULL,
    alertHidesNames INTEGER NOT NULL,
    requestText TEXT NOT NULL,
    messagingApp TEXT NOT NULL,
    language TEXT NOT NULL,
    country TEXT NOT NULL,
    countryConfirmed INTEGER NOT NULL,
    currency TEXT NOT NULL,
    weekStart INTEGER NOT NULL,
    hour12 INTEGER NOT NULL,
    guideDone INTEGER NOT NULL,
    analyticsOn INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE barbers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    active INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    week TEXT,
    commissionRate INTEGER,
    phone TEXT
  ) STRICT`,

  `CREATE TABLE services (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    durationMin INTEGER NOT NULL,
    price INTEGER NOT NULL,
    active INTEGER NOT NULL,
    processingAfterMin INTEGER NOT NULL DEFAULT 0,
    processingMin INTEGER NOT NULL DEFAULT 0,
    cleanupMin INTEGER NOT NULL DEFAULT 0
  ) STRICT`,

  // folded and phoneKey are derived from name and phone, because SQLite cannot compute them.
  `CREATE TABLE clients (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    phone TEXT,
    rating TEXT NOT NULL,
    notes TEXT NOT NULL,
    contactRef TEXT,
    deleted INTEGER NOT NULL DEFAULT 0,
    createdAt TEXT NOT NULL,
    lastMessagedAt TEXT,
    snoozedUntil INTEGER,
    folded TEXT NOT NULL,
    phoneKey TEXT
  ) STRICT`,
  `CREATE INDEX clientsByName ON clients (folded) WHERE deleted = 0`,
  `CREATE INDEX clientsByPhone ON clients (phoneKey)`,

  `CREATE TABLE appointments (
    id TEXT PRIMARY KEY,
    clientId TEXT REFERENCES clients,
    barberId TEXT NOT NULL REFERENCES barbers,
    start INTEGER NOT NULL,
    end INTEGER NOT NULL CHECK (end - start BETWEEN 1 AND 1440),
    status TEXT NOT NULL,
    notes TEXT NOT NULL,
    totalPrice INTEGER NOT NULL,
    reminderSentAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    paymentMethod TEXT,
    tip INTEGER NOT NULL DEFAULT 0,
    commissionRate INTEGER,
    seriesId TEXT
  ) STRICT`,
  // Both indexes cover their sums, so metrics and client totals never visit the table.
  `CREATE INDEX appointmentsByStart ON appointments (start, status, barberId, totalPrice, end, clientId, id)`,
  `CREATE INDEX appointmentsByClient ON appointments (clientId, start, status, totalPrice)`,
  `CREATE INDEX appointmentsBySeries ON appointments (seriesId, start) WHERE seriesId IS NOT NULL`,

  `CREATE TABLE lines (
    appointmentId TEXT NOT NULL REFERENCES appointments ON DELETE CASCADE,
    position INTEGER NOT NULL,
    serviceId TEXT NOT NULL REFERENCES services,
    name TEXT NOT NULL,
    durationMin INTEGER NOT NULL,
    price INTEGER NOT NULL,
    processingAfterMin INTEGER NOT NULL DEFAULT 0,
    processingMin INTEGER NOT NULL DEFAULT 0,
    cleanupMin INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (appointmentId, position)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE exceptions (
    id TEXT PRIMARY KEY,
    barberId TEXT REFERENCES barbers ON DELETE CASCADE,
    kind TEXT NOT NULL,
    start INTEGER NOT NULL,
    end INTEGER NOT NULL,
    note TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX exceptionsByEnd ON exceptions (end)`,

  `CREATE TABLE templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    body TEXT NOT NULL,
    isDefault INTEGER NOT NULL
  ) STRICT`,

  // The send queue. kind is reminder, moved, cancelled or late.
  `CREATE TABLE outbox (
    appointmentId TEXT PRIMARY KEY REFERENCES appointments ON DELETE CASCADE,
    kind TEXT NOT NULL,
    queuedAt TEXT NOT NULL
  ) STRICT`,

  // serviceIds and days are JSON lists. partOfDay is any, morning, afternoon or evening.
  `CREATE TABLE waitlist (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients,
    barberId TEXT REFERENCES barbers ON DELETE SET NULL,
    serviceIds TEXT NOT NULL,
    days TEXT NOT NULL,
    partOfDay TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX waitlistByClient ON waitlist (clientId)`,

  // Facts about this phone rather than the shop. Never backed up, restored or undone.
  `CREATE TABLE device (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT`,
];
