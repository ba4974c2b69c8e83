export default {
  backup_title: 'Backup',
  backup_last: 'Last backup: %{date}',
  backup_none: 'No backup saved yet',
  backup_save_hint:
    'Your data is only on this phone. Keep the backup somewhere else, such as your mail or cloud storage. Anyone who has the file can read it.',
  backup_save: 'Save backup',
  backup_file_name: 'fitoteca-backup',
  backup_table_clients: 'Clients',
  backup_table_sites: 'Sites',
  backup_table_log_entries: 'Entries',
  backup_table_calc_presets: 'Saved presets',
  backup_table_favourites: 'Favourites',
  backup_table_recent_views: 'Recently viewed',
  backup_pick: 'Restore a backup',
  backup_preview_title: 'Backup of %{date}',
  backup_merge_hint:
    'It is added to what you have, and your newer edits are kept. Clients with the same name are joined. Anything you deleted after this backup will come back.',
  backup_restore: 'Restore',
  backup_restored: 'Backup restored',
  backup_restored_changes: 'Added or updated:',
  backup_restored_nothing: 'You already had everything in this backup.',
  backup_refused: 'Not restored; your data is unchanged',
  backup_error_unreadable:
    'The file could not be read. Download it to the phone and pick it again.',
  backup_error_too_large:
    'The file is larger than %{maxMegabytes} MB, the limit for a backup. Check that it is the right one.',
  backup_error_empty: 'The file is empty. Download it again or pick another copy.',
  backup_error_not_backup:
    'This is not a Fitoteca backup. Look for a file such as “fitoteca-backup-2027-01-31.json”; exported CSV and PDF files cannot be restored.',
  backup_error_newer_version:
    'The backup was made by a newer version of Fitoteca. Update the app and try again.',
  backup_error_incomplete:
    'The file is incomplete or damaged. Download it again or pick another copy.',
  backup_error_altered: 'The file was changed or damaged after it was saved. Pick another copy.',
  backup_error_invalid_row:
    'There is an invalid value in %{table}, record %{rowNumber} (field “%{column}”). Pick another copy.',
  backup_damaged_title: 'The file with your records is damaged',
  backup_damaged_message:
    'Restore a backup to recover your logbook, presets and favourites. The damaged file is not deleted: it is kept aside on the phone.',
  backup_start_empty: 'I have no backup',
  backup_start_empty_title: 'Start from scratch?',
  backup_start_empty_message:
    'Your logbook, presets and favourites will be empty. The damaged file is kept aside, and you can restore a backup later.',
  backup_start_empty_confirm: 'Start from scratch',
};
