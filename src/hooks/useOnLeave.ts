import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useLatest } from './useLatest';

/** Calls back on each way out of a field that gives no blur: another tab, Back, the background. */
export function useOnLeave(onLeave: () => void): void {
  const navigation = useNavigation();
  const latest = useLatest(onLeave);
  useEffect(() => {
    const leave = (): void => latest.current();
    const appState = AppState.addEventListener('change', leave);
    // Android's Back hides the keyboard and leaves the field focused.
    const keyboard = Keyboard.addListener('keyboardDidHide', leave);
    const stopBlur = navigation.addListener('blur', leave);
    return () => {
      appState.remove();
      keyboard.remove();
      stopBlur();
      leave();
    };
  }, [latest, navigation]);
}
