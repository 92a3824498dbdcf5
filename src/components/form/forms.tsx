import {causeOf} from '@ayar/core/api/fields';
import {
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  useController,
  useForm,
} from 'react-hook-form';
import type * as z from 'zod';

import {useExplain} from '@/api/call';

import {TextField, type TextFieldProps} from './TextField';

/** A form checked by the schema that the server uses, with the same messages. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
) {
  const explain = useExplain();
  return useForm<Typed, unknown, Parsed>({
    defaultValues,
    resolver(values) {
      const result = schema.safeParse(values, {reportInput: true});
      if (result.success) return {values: result.data, errors: {}};
      const errors = result.error.issues.map(issue => [
        issue.path[0],
        {type: issue.code, message: explain(causeOf(issue))},
      ]);
      return {values: {}, errors: Object.fromEntries(errors) as FieldErrors<Typed>};
    },
  });
}

export function FormText<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: TextFieldProps & {control: Control<Typed, unknown, Parsed>; name: Path<Typed>}) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export const EMAIL_FIELD = {latin: true, keyboardType: 'email-address', autoCapitalize: 'none'} as const;
export const PHONE_FIELD = {latin: true, optional: true, keyboardType: 'phone-pad'} as const;
export const NEW_PASSWORD_FIELD = {secret: true, autoComplete: 'new-password', textContentType: 'newPassword'} as const;
export const PASSWORD_FIELD = {secret: true, autoComplete: 'current-password', textContentType: 'password'} as const;
