import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { App } from '../App';
import storageV1 from './cases/storage-v1.json';

test('the app starts on the tablet adapters and opens stored data of version 1', async () => {
  await AsyncStorage.multiSet(Object.entries(storageV1));
  render(<App />);
  const cards = await screen.findAllByTestId('project-card', {}, { timeout: 60000 });
  expect(cards).toHaveLength(2);
  for (const card of cards) expect(card).toHaveTextContent(/Complete/);
});
