import { ApiError } from '@shop/contract/client';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type UseFormSetError,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Notice } from './states.tsx';
import { Text } from './text.tsx';
import { useFieldErrors } from './texts.ts';
import { RADIUS, SPACE, TOUCH, TYPE, useColours } from './theme.ts';

export const EMAIL_INPUT = { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none' } as const;

export function FieldError({ code }: { code: string | undefined }): ReactElement | null {
  const errors = useFieldErrors();
  return code ? <Notice>{errors[code as keyof typeof errors] ?? errors.required}</Notice> : null;
}

export function Field({
  label,
  error,
  ...input
}: TextInputProps & { label: string; error?: string }): ReactElement {
  const colours = useColours();
  const box = {
    minHeight: TOUCH.control,
    paddingHorizontal: SPACE.l,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  };
  return (
    <View style={{ gap: SPACE.xs }}>
      <Text>{label}</Text>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        style={[
          TYPE.body,
          box,
          {
            color: colours.text,
            backgroundColor: colours.surface,
            borderColor: error ? colours.warning : colours.outline,
          },
        ]}
        {...input}
      />
      <FieldError code={error} />
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Puts the server's objections beside their fields. */
export function showFieldProblems<Values extends FieldValues>(
  error: Error,
  setError: UseFormSetError<Values>,
): void {
  if (!(error instanceof ApiError)) return;
  for (const { path, message } of error.problem.fields ?? []) setError(path as Path<Values>, { message });
}
