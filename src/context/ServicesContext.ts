import type { Services } from '../utils/services';
import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] = requiredContext<Services>('services');
