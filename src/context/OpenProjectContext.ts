import { createContext } from 'react';
import { requiredContext } from './requiredContext';

export const [OpenProjectIdContext, useOpenProjectId] = requiredContext<string>('open project');

/** Tells the hub that a length is being typed, so that no prompt interrupts it. */
export const TypingContext = createContext<(isTyping: boolean) => void>(() => undefined);
