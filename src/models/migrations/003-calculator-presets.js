export default [
  `CREATE TABLE calcPresets (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    productId TEXT,
    useId TEXT,
    tradeName TEXT,
    dose TEXT NOT NULL,
    doseUnit TEXT NOT NULL,
    treatedQuantity TEXT NOT NULL,
    treatedUnit TEXT NOT NULL,
    liveWeightKg TEXT,
    tankL TEXT,
    sprayVolume TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
];
