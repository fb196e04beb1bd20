import { buildDraft, buildPhoto, buildSplitAllocations } from '@tests/support/drafts';

import { summarizeDraft } from '@/domain/deposit-draft';

test.each([
  ['Sent, not confirmed', { isOutcomeUnknown: true }],
  ['Check amount missing', { checkAmountText: '' }],
  ['No account chosen', { allocations: [] }],
  ['Amounts don’t add up', { checkAmountText: '501' }],
  ['Photos missing', { photos: { front: null, back: null } }],
  ['Back photo missing', { photos: { front: buildPhoto(), back: null } }],
  ['Ready to review', {}],
])('a draft’s progress reads "%s"', (expected, fields) => {
  expect(summarizeDraft(buildDraft(fields)).progress).toBe(expected);
});

test('a draft’s title counts the other clients', () => {
  const draft = buildDraft({ allocations: buildSplitAllocations() });

  expect(summarizeDraft(draft).title).toBe('Margaret Alvarez + 1');
});
