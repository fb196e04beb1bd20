import { array, object, string } from 'yup';

import { createFormResolver } from '@/domain/form-resolver';

function resolveForm(fields, values) {
  const options = { fields: {}, shouldUseNativeValidation: false };
  return createFormResolver(object(fields))(values, undefined, options);
}

test('a valid form has the values that the schema transformed', async () => {
  const result = await resolveForm({ name: string().trim() }, { name: ' Ada ' });

  expect(result).toEqual({ values: { name: 'Ada' }, errors: {} });
});

test('every invalid field has an error', async () => {
  const fields = { name: string().required('No name'), city: string().required('No city') };

  const { errors } = await resolveForm(fields, {});

  expect(errors).toMatchObject({ name: { message: 'No name' }, city: { message: 'No city' } });
});

test('a field that breaks two rules has the first one’s error', async () => {
  const code = string().min(6, 'Too short').matches(/^\d+$/, 'Not digits');

  const { errors } = await resolveForm({ code }, { code: 'abc' });

  expect(errors).toMatchObject({ code: { message: 'Too short' } });
});

test('an array item’s error is nested under its index', async () => {
  const rows = array(object({ name: string().required('No name') }));

  const { errors } = await resolveForm({ rows }, { rows: [{ name: 'Ada' }, {}] });

  expect(errors).toMatchObject({ rows: [undefined, { name: { message: 'No name' } }] });
});

test('an exception in a rule is rethrown', async () => {
  const name = string().test(() => {
    throw new TypeError('Failed');
  });

  await expect(resolveForm({ name }, { name: 'Ada' })).rejects.toThrow(TypeError);
});
