import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Card, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useUiTexts } from './texts.ts';
import { RADIUS, SPACE, TOUCH, useColours } from './theme.ts';

interface Labelled {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

const PILL = {
  borderRadius: RADIUS.pill,
  paddingHorizontal: SPACE.l,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: SPACE.s,
} as const;

export function Tap({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactElement {
  const size = { minHeight: TOUCH.target, minWidth: TOUCH.target };
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [size, style, (pressed || props.disabled) && { opacity: 0.5 }]}
      {...props}
    />
  );
}

export function Button({
  label,
  quiet,
  busy,
  disabled,
  onPress,
}: Labelled & { quiet?: boolean; busy?: boolean }): ReactElement {
  const colours = useColours();
  const ink = quiet ? 'accent' : 'onAccent';
  return (
    <Tap
      onPress={() => onPress()}
      disabled={disabled || busy}
      style={[
        PILL,
        { minHeight: TOUCH.control, backgroundColor: quiet ? colours.accentSoft : colours.accent },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[ink]} />}
      <Text kind="lead" colour={ink} style={{ textAlign: 'center' }}>
        {label}
      </Text>
    </Tap>
  );
}

export function Chips({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} style={{ flexWrap: 'wrap' }}>
      {children}
    </Row>
  );
}

export function Chip({ label, chosen, ...props }: Labelled & { chosen: boolean }): ReactElement {
  const { accent, surface, outline } = useColours();
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      style={[PILL, { borderWidth: 1, borderColor: outline, backgroundColor: chosen ? accent : surface }]}
      {...props}
    >
      <Text colour={chosen ? 'onAccent' : 'text'}>{label}</Text>
    </Tap>
  );
}

export function Choice({
  label,
  role,
  chosen,
  onPress,
}: Labelled & { role: 'radio' | 'checkbox'; chosen: boolean }): ReactElement {
  const { accent, accentSoft } = useColours();
  const [Off, On] = role === 'radio' ? [Circle, CircleCheck] : [Square, SquareCheck];
  return (
    <Tap role={role} aria-checked={chosen} onPress={onPress}>
      <Card
        style={[
          { flexDirection: 'row', gap: SPACE.m },
          chosen && { backgroundColor: accentSoft, borderColor: accent },
        ]}
      >
        {chosen ? <On color={accent} /> : <Off color={accent} />}
        <Text style={{ flex: 1 }}>{label}</Text>
      </Card>
    </Tap>
  );
}

export function LinkCard({
  onPress,
  leading,
  children,
}: {
  onPress: () => void;
  leading?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { muted } = useColours();
  return (
    <Tap onPress={onPress}>
      <Card
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: SPACE.m,
          padding: leading ? SPACE.m : SPACE.l,
        }}
      >
        {leading}
        <View style={{ flex: 1 }}>{children}</View>
        <ChevronRight color={muted} />
      </Card>
    </Tap>
  );
}

function IconButton({ icon: Icon, label, ...props }: Labelled & { icon: LucideIcon }): ReactElement {
  const { accent, accentSoft } = useColours();
  return (
    <Tap aria-label={label} style={[PILL, { paddingHorizontal: 0, backgroundColor: accentSoft }]} {...props}>
      <Icon color={accent} />
    </Tap>
  );
}

export function Stepper({
  value,
  max,
  onChange,
}: {
  value: number;
  max: number;
  onChange: (value: number) => void;
}): ReactElement {
  const t = useUiTexts();
  return (
    <Row role="group" aria-label={t.quantity}>
      <IconButton icon={Minus} label={t.less} disabled={value <= 1} onPress={() => onChange(value - 1)} />
      <Text kind="lead" aria-live="polite" style={{ minWidth: 28, textAlign: 'center' }}>
        {value}
      </Text>
      <IconButton icon={Plus} label={t.more} disabled={value >= max} onPress={() => onChange(value + 1)} />
    </Row>
  );
}
