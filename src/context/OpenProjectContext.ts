import { createContext } from 'react';
import type { Project } from '../utils/project/schema';
import { requiredContext } from './requiredContext';

export const [OpenProjectContext, useOpenProject] = requiredContext<Project>('open project');

/** Tells the hub that a length is being typed, so that no prompt interrupts it. */
export const TypingContext = createContext<(isTyping: boolean) => void>(() => undefined);
