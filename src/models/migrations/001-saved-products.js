export default [
  `CREATE TABLE favourites (
    productId TEXT PRIMARY KEY NOT NULL,
    tradeName TEXT NOT NULL,
    registrationNo TEXT,
    addedAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  `CREATE TABLE recentViews (
    productId TEXT PRIMARY KEY NOT NULL,
    viewedAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
];
