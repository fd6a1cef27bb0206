import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useColours, type Colours } from './theme.ts';

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  colour?: keyof Colours;
}

export function Text({ kind = 'body', colour = 'text', style, ...props }: Props): ReactElement {
  return (
    <NativeText style={[TYPE[kind], { color: useColours()[colour], flexShrink: 1 }, style]} {...props} />
  );
}

export function Heading(props: Props): ReactElement {
  return <Text role="heading" kind="title" {...props} />;
}
