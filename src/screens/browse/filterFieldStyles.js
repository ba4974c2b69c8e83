/** The layout that the filter's fields share. */
export const createFilterFieldStyles = (theme) => ({
  field: { borderTopWidth: 1, borderTopColor: theme.colors.divider },
  heading: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: theme.gutter,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: theme.gutter,
    paddingBottom: 16,
  },
});
