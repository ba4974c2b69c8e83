export default {
  backup_title: 'Respaldo',
  backup_last: 'Último respaldo: %{date}',
  backup_none: 'Aún no guardas un respaldo',
  backup_save_hint:
    'Tus datos solo están en este teléfono. Guarda el respaldo en otro lugar, como tu correo o tu nube. Quien tenga el archivo puede leerlo.',
  backup_save: 'Guardar respaldo',
  backup_file_name: 'fitoteca-respaldo',
  backup_table_clients: 'Clientes',
  backup_table_sites: 'Sitios',
  backup_table_log_entries: 'Aplicaciones',
  backup_table_calc_presets: 'Mezclas guardadas',
  backup_table_favourites: 'Favoritos',
  backup_table_recent_views: 'Vistos recientemente',
  backup_pick: 'Restaurar un respaldo',
  backup_preview_title: 'Respaldo del %{date}',
  backup_merge_hint:
    'Se suma a lo que ya tienes y se conservan tus cambios más recientes. Los clientes con el mismo nombre se unen. Lo que borraste después de este respaldo volverá a aparecer.',
  backup_restore: 'Restaurar',
  backup_restored: 'Respaldo restaurado',
  backup_restored_changes: 'Se agregaron o actualizaron:',
  backup_restored_nothing: 'Ya tenías todo lo que trae este respaldo.',
  backup_refused: 'No se restauró; tus datos no cambiaron',
  backup_error_unreadable:
    'No se pudo leer el archivo. Descárgalo al teléfono y vuelve a elegirlo.',
  backup_error_too_large:
    'El archivo pesa más de %{maxMegabytes} MB, el máximo para un respaldo. Revisa que sea el correcto.',
  backup_error_empty: 'El archivo está vacío. Descárgalo de nuevo o elige otra copia.',
  backup_error_not_backup:
    'No es un respaldo de Fitoteca. Busca un archivo como «fitoteca-respaldo-2027-01-31.json»; los CSV y PDF exportados no se pueden restaurar.',
  backup_error_newer_version:
    'El respaldo se hizo con una versión más nueva de Fitoteca. Actualiza la app e inténtalo de nuevo.',
  backup_error_incomplete:
    'El archivo está incompleto o dañado. Descárgalo de nuevo o elige otra copia.',
  backup_error_altered: 'El archivo se modificó o se dañó después de guardarlo. Elige otra copia.',
  backup_error_invalid_row:
    'Hay un dato no válido en %{table}, registro %{rowNumber} (campo «%{column}»). Elige otra copia.',
  backup_damaged_title: 'El archivo con tus registros está dañado',
  backup_damaged_message:
    'Restaura un respaldo para recuperar tu bitácora, tus mezclas y tus favoritos. El archivo dañado no se borra: queda apartado en el teléfono.',
  backup_start_empty: 'No tengo respaldo',
  backup_start_empty_title: '¿Empezar de cero?',
  backup_start_empty_message:
    'Tu bitácora, tus mezclas y tus favoritos quedarán vacíos. El archivo dañado queda apartado, y podrás restaurar un respaldo después.',
  backup_start_empty_confirm: 'Empezar de cero',
};
