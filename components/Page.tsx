import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Box } from './Box';
import { Button } from './Button';
import { useKitLabels } from './KitLabels';
import { layout, Row } from './Layout';
import { Text } from './Text';
import { colors, space } from './theme';

type Props = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
};

export function Page({ title, subtitle, onBack, actions, children }: Props): ReactElement {
  const labels = useKitLabels();
  return (
    <SafeAreaView style={styles.page}>
      <Row role="banner" gap="xs" style={[layout.layer, styles.header, !onBack && styles.indented]}>
        {onBack && <Button label={labels.back} icon="chevron-back" iconOnly kind="quiet" onPress={onBack} />}
        <Box style={layout.fill}>
          <Text variant={subtitle ? 'heading' : 'title'} isFixed numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" color={colors.muted} isFixed numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Box>
        {actions}
      </Row>
      <Box role="main" style={layout.fill}>
        {children}
      </Box>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.paper },
  header: { minHeight: 60, padding: space.xs, borderBottomWidth: 1, borderColor: colors.hairline },
  indented: { paddingLeft: space.lg },
});
