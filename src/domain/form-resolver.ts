import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import { ValidationError, type Schema } from 'yup';

/**
 * Validates a form with `schema`, and reports the first error of each field.
 *
 * Replaces `yupResolver`: Metro resolves `@hookform/resolvers/yup` to its CommonJS build, which
 * puts a second copy of react-hook-form in the bundle.
 */
export function createFormResolver<Values extends FieldValues>(
  schema: Schema<Values>,
): Resolver<Values> {
  return async (values, _context, options) => {
    try {
      return { values: await schema.validate(values, { abortEarly: false }), errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const errorsByPath: Record<string, FieldError> = {};
      for (const { path = 'root', type = 'validate', message } of error.inner) {
        errorsByPath[path] ??= { type, message };
      }
      return { values: {}, errors: toNestErrors(errorsByPath, options) };
    }
  };
}
