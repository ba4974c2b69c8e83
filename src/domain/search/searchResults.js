/** Tells whether the results of a global search have anything to show. */
export const hasMatches = ({ groups, prohibitions }) =>
  groups.length > 0 || prohibitions.length > 0;

/**
 * Flattens the results of a global search into list items `{type, kind, value}`, where `type` is
 * `prohibition`, `heading`, `product`, `entity`, `seeAll` or `useTableNote`.
 */
export const toResultItems = ({ text, groups, prohibitions }) => [
  ...prohibitions.map((value) => ({ type: 'prohibition', value })),
  ...groups.flatMap(({ kind, items, hasMore }) => [
    { type: 'heading', kind },
    ...items.map((value) => ({ type: kind === 'product' ? 'product' : 'entity', kind, value })),
    ...(hasMore ? [{ type: 'seeAll', kind, value: text }] : []),
    ...(items.every((item) => item.cropId || item.pestId) ? [{ type: 'useTableNote' }] : []),
  ]),
];
