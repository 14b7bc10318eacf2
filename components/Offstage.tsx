import type { ReactNode } from 'react';

type Props = { isAway: boolean; children: ReactNode };

/** Holds a screen that is built ahead of its turn. A tablet lays one out by itself. */
export const Offstage = ({ children }: Props): ReactNode => children;
