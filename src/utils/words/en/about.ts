export const about = {
  title: 'About',
  reference: {
    title: 'A planning reference',
    text: 'Every length here is calculated for a perfect sphere. It does not replace measuring your own ball, or a teacher’s instruction.',
  },
  scope: {
    title: 'Marking only',
    text: 'Temari Planning covers the division of the ball. Decorative stitch patterns are not included.',
  },
  privacy: {
    title: 'Privacy',
    text: 'The app works offline. It has no account, ads, analytics or tracking. Your data leaves this device only when you export, share or print it.',
  },
  backup: {
    title: 'Keep a backup',
    text: 'Projects are stored on this device alone and are not part of its cloud backup. Only an export survives a lost tablet: choose Backup in the menu.',
  },
  translation: {
    title: 'Japanese',
    text: 'The Japanese translation is model-made, and has not been read by a native speaker.',
  },
  fonts: {
    title: 'Fonts',
    text: 'IBM Plex Sans and Zen Kaku Gothic New are used under the SIL Open Font License.',
  },
} as const;
