import type { CSSProperties, ElementType, ReactElement } from 'react';
import { StyleSheet, type Role } from 'react-native';
import type { PlainProps } from './Box';

const KIND_TAGS = { box: 'div', text: 'span' } as const;
const ROLE_TAGS: Partial<Record<Role, ElementType>> = {
  button: 'button',
  heading: 'h1',
  banner: 'header',
  main: 'main',
};

/** In react-native-web, StyleSheet is also the function that turns styles into classes and inline CSS. */
const resolve = StyleSheet as unknown as (styles: unknown) => [string, CSSProperties | null];

/**
 * A browser's own element, which the page's CSS resets by its `kind`. A View or Text of react-native-web
 * runs a dozen hooks and gets a paint layer of its own, and an audit has a thousand of them.
 */
export function pageElement(
  kind: keyof typeof KIND_TAGS,
  { style, testID, accessible, accessibilityHint, collapsable, ...rest }: PlainProps & { style?: unknown },
): ReactElement {
  const Tag = (rest.role && ROLE_TAGS[rest.role]) ?? KIND_TAGS[kind];
  const [classes, inline] = resolve(style);
  return <Tag {...rest} data-testid={testID} className={`${kind} ${classes}`} style={inline} />;
}
