import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

function PlainStack(props: { children: ReactNode }): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, at) => (
        <View key={key} style={at === state.index ? styles.top : styles.covered}>
          {descriptors[key].render()}
        </View>
      ))}
    </NavigationContent>
  );
}

const styles = StyleSheet.create({ top: { flex: 1 }, covered: { display: 'none' } });

/** In a browser the native stack does no more than this, yet loads a header and an animation library at start-up. */
export const createStack: typeof createNativeStackNavigator = createNavigatorFactory(PlainStack);
