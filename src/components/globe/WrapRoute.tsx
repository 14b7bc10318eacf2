import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import type { Wrap } from '../../utils/divisions/definition';
import { PinDot } from './PinDot';

/** The pins that a wrap passes, each with its colour. Whatever holds it names the route for a screen reader. */
export function WrapRoute({ wrap, isFixed }: { wrap: Wrap; isFixed?: boolean }): ReactElement {
  return (
    <Row aria-hidden wraps gap="xs" style={styles.route}>
      {wrap.route.map((pin, at) => (
        <Fragment key={pin.label}>
          {at > 0 && (
            <Text variant="small" color={colors.muted} isFixed={isFixed}>
              →
            </Text>
          )}
          <Row style={styles.pin}>
            <PinDot pin={pin} size={12} />
            <Text variant={isFixed ? 'label' : 'strong'} isFixed={isFixed}>
              {pin.label}
            </Text>
          </Row>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  route: { flexShrink: 1, justifyContent: 'center', rowGap: 0 },
  pin: { gap: 3 },
});
