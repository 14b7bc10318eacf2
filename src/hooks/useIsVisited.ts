import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Whether this tab is open, or has been. */
export function useIsVisited(): boolean {
  const isFocused = useIsFocused();
  const [isVisited, setVisited] = useState(isFocused);
  if (isFocused && !isVisited) setVisited(true);
  return isVisited;
}
