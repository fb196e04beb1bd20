import { useMemo } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';

import type { DraftAllocation, DraftAmounts } from '@/domain/deposit-draft';
import { computeTaxYears } from '@/domain/deposit-rules';
import {
  createAmountsSchema,
  type AmountsFormValues,
  type DepositConstraints,
} from '@/domain/deposit-schema';
import { createFormResolver } from '@/domain/form-resolver';
import { parseCents } from '@/domain/money';
import { useClients } from '@/queries/clients';
import { useDepositSchedule } from '@/queries/deposit-schedule';
import { useAdvisor } from '@/store/session';

import type { DraftEditor } from './use-draft-editor';

interface DepositForm {
  constraints: DepositConstraints;
  errors: FieldErrors<AmountsFormValues>;
  setAmounts(amounts: DraftAmounts): void;
  updateAllocation(accountId: string, changes: Partial<DraftAllocation>): void;
  submitForm(onValid: () => void, onInvalid: () => void): void;
}

function useDepositConstraints(): DepositConstraints {
  const { policy } = useAdvisor();
  const clients = useClients().data;
  const accountsById = useMemo(() => {
    const accounts = clients?.flatMap((client) => client.accounts);
    return accounts && new Map(accounts.map((account) => [account.id, account]));
  }, [clients]);
  return {
    accountsById,
    depositLimit: parseCents(policy.depositLimit),
    taxYears: useDepositSchedule().data?.taxYears ?? computeTaxYears(policy),
  };
}

/** The amounts form. Every change also goes to the draft, valid or not. */
export function useDepositForm({ draft, updateDraft }: DraftEditor): DepositForm {
  const constraints = useDepositConstraints();
  const { checkAmountText, allocations } = draft;
  const { formState, handleSubmit, setValue, trigger } = useForm<AmountsFormValues>({
    defaultValues: { checkAmountText, allocations },
    resolver: createFormResolver(createAmountsSchema(constraints)),
  });
  const { errors, isSubmitted } = formState;

  function setAmounts(amounts: DraftAmounts): void {
    setValue('checkAmountText', amounts.checkAmountText);
    setValue('allocations', amounts.allocations);
    // The total depends on every field, so any change revalidates the whole form.
    if (isSubmitted) void trigger();
    void updateDraft(amounts);
  }

  return {
    constraints,
    errors,
    setAmounts,
    updateAllocation: (accountId, changes) =>
      setAmounts({
        checkAmountText,
        allocations: allocations.map((allocation) =>
          allocation.accountId === accountId ? { ...allocation, ...changes } : allocation,
        ),
      }),
    submitForm: (onValid, onInvalid) => void handleSubmit(onValid, onInvalid)(),
  };
}
