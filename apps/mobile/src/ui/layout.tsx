import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE, useColours } from './theme.ts';

const IOS_HEADER_HEIGHT = 44;

export function Row({ style, ...props }: ViewProps): ReactElement {
  return <View style={[{ flexDirection: 'row', alignItems: 'center', gap: SPACE.s }, style]} {...props} />;
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { surface, line } = useColours();
  return (
    <View
      style={[
        {
          backgroundColor: surface,
          borderColor: line,
          borderWidth: 1,
          borderRadius: RADIUS.card,
          padding: SPACE.l,
          gap: SPACE.s,
        },
        style,
      ]}
      {...props}
    />
  );
}

interface ScreenProps {
  children: ReactNode;
  /** Stays at the bottom, under the thumb. */
  action?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabs?: boolean;
}

export function Screen({ children, action, aboveTabs }: ScreenProps): ReactElement {
  const { surface, line } = useColours();
  const insets = useSafeAreaInsets();
  const padding = { padding: SPACE.l, paddingBottom: SPACE.l + (aboveTabs ? 0 : insets.bottom) };
  return (
    <KeyboardAvoidingView
      style={{ flex: 1 }}
      behavior={Platform.OS === 'ios' ? 'padding' : undefined}
      keyboardVerticalOffset={insets.top + IOS_HEADER_HEIGHT}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[COLUMN, padding, { gap: SPACE.l }]}
      >
        {children}
      </ScrollView>
      {action && (
        <View style={{ backgroundColor: surface, borderColor: line, borderTopWidth: 1 }}>
          <View style={[COLUMN, padding, { gap: SPACE.s }]}>{action}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
