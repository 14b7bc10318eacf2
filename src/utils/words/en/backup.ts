export const backup = {
  title: 'Backup',
  /** Ends the name of a merged project that is already here. */
  copySuffix: ' (imported)',
  export: {
    label: 'Export',
    about_one:
      'One editable JSON file of your {{count}} project, archived or not. Only an export survives a lost tablet.',
    about_other:
      'One editable JSON file of your {{count}} projects, archived ones included. Only an export survives a lost tablet.',
    nothing: 'There is nothing to export.',
    last: 'Last export: {{date}}',
    never: 'Last export: never',
    leavesOut: {
      damaged_one: 'The export leaves out {{count}} damaged project.',
      damaged_other: 'The export leaves out {{count}} damaged projects.',
      newer_one: 'The export leaves out {{count}} project of a newer release.',
      newer_other: 'The export leaves out {{count}} projects of a newer release.',
      strays_one: 'The export leaves out {{count}} project found outside your list.',
      strays_other: 'The export leaves out {{count}} projects found outside your list.',
    },
    toFolder: 'Save to a folder',
    noFolderPicker: 'The folder picker is unavailable on this device.',
    inFolder: 'The backup is in the folder that you chose.',
  },
  import: {
    title: 'Import',
    about:
      'Choose a backup of up to 20 MB, with up to 1 MB for each project. It is checked before anything is written.',
    choose: 'Choose a file',
    working: 'Working…',
    failed: 'Nothing was imported',
    done_one: 'Imported {{count}} project.',
    done_other: 'Imported {{count}} projects.',
    holds_one: 'This backup holds {{count}} project.',
    holds_other: 'This backup holds {{count}} projects.',
    noneHere: 'None is already here.',
    alreadyHere_one: '{{count}} is already here. Merge adds it again as a copy, under a name of its own.',
    alreadyHere_other:
      '{{count}} are already here. Merge adds them again as copies, under names of their own.',
    choices: 'Merge keeps your projects. Replace all deletes them.',
    merge: 'Merge',
  },
  replace: {
    label: 'Replace all',
    question: 'Replace all projects?',
    deletesNothing: 'There is nothing on this device to delete.',
    deletes_one: 'This deletes the {{count}} project on this device. It cannot be undone.',
    deletes_other: 'This deletes the {{count}} projects on this device. It cannot be undone.',
    deletesDamaged_one: 'It deletes {{count}} damaged project for good.',
    deletesDamaged_other: 'It deletes {{count}} damaged projects for good.',
    keepsNewer_one: 'It keeps {{count}} project that needs a newer release.',
    keepsNewer_other: 'It keeps {{count}} projects that need a newer release.',
    keepsStrays_one: 'It keeps {{count}} project found outside your list.',
    keepsStrays_other: 'It keeps {{count}} projects found outside your list.',
  },
} as const;
