import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from '../src/components/Root';
import type { Project } from '../src/utils/project/schema';
import type { Outcome, OutgoingFile, Services } from '../src/utils/services';
import { createRepository } from '../src/utils/storage/repository';
import { loadFontFromDisk } from './fonts';
import { createMemoryStore } from './memoryStore';

/** The whole app on in-memory storage, with a printer, share sheet and picker that record what they get. */
export async function renderApp(projects: readonly Project[] = [], overrides: Partial<Services> = {}) {
  const store = overrides.store ?? createMemoryStore();
  const repository = createRepository(store);
  for (const project of projects) await repository.save(project);
  const device = {
    outcome: 'done' as Outcome,
    pickedText: '',
    printed: [] as Uint8Array[],
    shared: [] as OutgoingFile[],
    ticks: [] as string[],
    awakeCount: 0,
  };
  const services: Services = {
    store,
    print: async (pdf) => (device.printed.push(pdf), device.outcome),
    share: async (file) => (device.shared.push(file), device.outcome),
    pickFile: async () => ({ size: null, read: async () => new TextEncoder().encode(device.pickedText) }),
    tick: (kind) => device.ticks.push(kind),
    loadFont: loadFontFromDisk,
    keepAwake: () => (device.awakeCount++, () => void device.awakeCount--),
    region: 'GB',
    languages: ['en'],
    ...overrides,
  };
  render(<Root services={services} />);
  await settle();
  return { device, stored: async () => (await repository.list()).projects };
}

/** Lets writes and lazy modules finish, and timers run for `time` ms. */
export const settle = (time = 0): Promise<void> => act(() => jest.advanceTimersByTimeAsync(time));

export async function tap(testId: string): Promise<void> {
  fireEvent.press(screen.getByTestId(testId));
  await settle();
}

export async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await settle();
}

export async function type(testId: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await settle();
}

export async function submit(testId: string): Promise<void> {
  fireEvent(screen.getByTestId(testId), 'submitEditing');
  await settle();
}

export async function enterReading(row: string, text: string): Promise<void> {
  await type(`audit-input-${row}`, text);
  await submit(`audit-input-${row}`);
}

export async function createProject(division: string, circumference: string): Promise<void> {
  await tap('project-new');
  await type('field-name', 'Kiku');
  await tap(`division-${division}`);
  await type('field-circumference', circumference);
  await tap('project-save');
  await settle();
}

export async function openTab(projectName: string, tab: string): Promise<void> {
  await press(new RegExp(projectName));
  await tap(`tab-${tab}`);
}
