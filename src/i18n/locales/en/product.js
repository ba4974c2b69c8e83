export default {
  interval_reentry: 'Re-entry',
  interval_pre_harvest: 'Pre-harvest',
  interval_grazing: 'Grazing',
  interval_meat: 'Meat withdrawal',
  interval_milk: 'Milk withdrawal',
  interval_no_limit: 'No limit',
  interval_never: 'Do not use',
  interval_hours: { one: '1 hour', other: '%{countText} hours' },
  interval_days: { one: '1 day', other: '%{countText} days' },
};
