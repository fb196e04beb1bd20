import { describeRefusal } from '@/domain/deposit-refusals';

test.each([
  [{ code: 'account_not_eligible' }, 'amounts'],
  [{ code: 'account_restricted' }, 'amounts'],
  [{ code: 'allocation_mismatch' }, 'amounts'],
  [{ code: 'deposit_limit_exceeded' }, 'amounts'],
  [{ code: 'duplicate_account' }, 'amounts'],
  [{ code: 'invalid_contribution' }, 'amounts'],
  [{ code: 'invalid_request' }, 'amounts'],
  [{ code: 'invalid_tax_year' }, 'amounts'],
  [{ code: 'not_found' }, 'amounts'],
  [{ code: 'duplicate_check' }, 'front'],
  [{ code: 'request_entity_too_large' }, 'front'],
  [{ code: 'image_rejected', side: 'back' }, 'back'],
])('the refusal %j is fixed on the %s step', (error, expected) => {
  expect(describeRefusal({ message: 'Refused.', ...error }).fixStep).toBe(expected);
});

test.each(['duplicate_check', 'idempotency_conflict'])('%s names the existing deposit', (code) => {
  expect(describeRefusal({ code, reference: 'DEP-7K4M-92QX' }).message).toContain('DEP-7K4M-92QX');
});
