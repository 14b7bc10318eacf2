import type { ComponentType, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** The props that a browser's own elements can honour, or that only a tablet needs. */
export type PlainProps = Pick<
  ViewProps,
  | 'children'
  | 'testID'
  | 'role'
  | 'tabIndex'
  | `aria-${'label' | 'hidden' | 'live' | 'checked' | 'selected' | 'expanded' | 'disabled'}`
  | 'accessible'
  | 'accessibilityHint'
  | 'collapsable'
>;

export type BoxProps = PlainProps & Pick<ViewProps, 'style'> & { ref?: Ref<View> };

/** A view that only lays out and paints. Give it `layout.layer` if one of its children is absolute. */
export const Box: ComponentType<BoxProps> = View;
