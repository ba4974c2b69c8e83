export default {
  interval_reentry: 'Reentrada',
  interval_pre_harvest: 'Días a cosecha',
  interval_grazing: 'Entrada del ganado',
  interval_meat: 'Retiro en carne',
  interval_milk: 'Retiro en leche',
  interval_no_limit: 'Sin límite',
  interval_never: 'No usar',
  interval_hours: { one: '1 hora', other: '%{countText} horas' },
  interval_days: { one: '1 día', other: '%{countText} días' },
};
