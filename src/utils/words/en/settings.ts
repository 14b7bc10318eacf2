export const settings = {
  title: 'Settings',
  language: 'Language',
  languageHint: 'For the screens and the printed sheet. It follows the device until you choose.',
  unit: 'Unit',
  unitHint: 'For every length shown or typed on this device. Your readings and verdicts stay as they are.',
  units: { mm: 'Millimetres', cm: 'Centimetres', in: 'Inches' },
  switchTo: { mm: 'Switch to mm', cm: 'Switch to cm', in: 'Switch to inches' },
} as const;
