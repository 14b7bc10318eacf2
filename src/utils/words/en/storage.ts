export const storage = {
  failure: {
    full: 'Storage is full. Export a backup, then delete a project.',
    refused: 'Storage refused the write.',
    unreadable: 'Storage could not be read.',
    newerRelease: 'A newer release saved this data, and is needed to open it.',
    tooLarge: 'A project can hold 1 MB at most. Delete some of its notes.',
    gone: 'This project was deleted or can no longer be read.',
    idTaken: 'Another stored project has this id.',
    unreadableRow: 'A damaged project cannot be carried over. Delete it first.',
    invalid: '{{field}} is not valid.',
  },
  retry: 'Retry',
  exportRaw: 'Export raw text',
  unlisted: {
    title: 'Your projects cannot be listed',
    message: '{{reason}} Nothing was changed. Export and Import wait until they can be listed.',
    tryAgain: 'Try again',
  },
  damaged: {
    title: 'A project is damaged and cannot be opened',
    message: '“{{name}}” is left exactly as it is. Backups leave it out.',
    question: 'Delete the damaged project?',
    consequence: 'Whatever could still be recovered from it is lost.',
  },
  newer: {
    title: '“{{name}}” needs a newer release',
    message:
      'It is kept exactly as it is, and backups leave it out. Update the app. In a browser, open it online, then close all its windows and open it again.',
  },
  strays: {
    title_one: '{{count}} more project was found in storage',
    title_other: '{{count}} more projects were found in storage',
    message: 'An interrupted import or a damaged index left this outside your list: {{names}}.',
    name: '“{{name}}”',
    more: '{{count}} more',
    /** Ends the name of one that is in the list too. */
    copySuffix: ' (found)',
    export: 'Export these',
    adopt: 'Add to my projects',
    adopted: 'Added to your projects.',
    question_one: 'Delete the project that was found?',
    question_other: 'Delete the {{count}} projects that were found?',
    consequence: 'The projects in your list stay. This cannot be undone.',
  },
  atRisk: {
    line: 'This browser may erase your projects.',
    howToInstall: 'How to install',
    title: 'Install to keep your projects',
    why: 'Safari erases a site’s data after a week without a visit. Other browsers may when space runs low. An installed app keeps it.',
    export: '1. Export a backup. On an iPad or iPhone the installed app starts empty.',
    install:
      '2. In Safari, tap Share, then Add to Home Screen. In other browsers, choose Install in the menu.',
    import: '3. Open the installed app. If it is empty, import the backup under Menu, Backup.',
  },
} as const;
