import type { ReactElement } from 'react';
import type { BoxProps } from './Box';
import { pageElement } from './pageElement';

export const Box = (props: BoxProps): ReactElement => pageElement('box', props);
