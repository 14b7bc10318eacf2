import { useFocusEffect } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';

/** For a tab that is read with both hands on the ball. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useFocusEffect(keepAwake);
}
