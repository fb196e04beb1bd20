import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import { FigureText } from '@/components/ui/amount-text';
import { Banner } from '@/components/ui/banner';
import { ActionButton } from '@/components/ui/buttons';
import { Section } from '@/components/ui/headings';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { CompactTextProvider, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDependencies } from '@/device/dependencies';
import { addAllocation, removeAllocation, setCheckAmount } from '@/domain/deposit-allocations';
import {
  computeUnallocatedAmount,
  type CheckSide,
  type DraftAmounts,
} from '@/domain/deposit-draft';
import type { Refusal } from '@/domain/deposit-refusals';
import { MAX_ALLOCATION_COUNT } from '@/domain/deposit-rules';
import { asCents, formatCents } from '@/domain/money';
import { useClients } from '@/queries/clients';
import { sizes, spacing } from '@/theme/metrics';

import { AccountPickerSheet } from '../components/account-picker-sheet';
import { AllocationRow } from '../components/allocation-row';
import { CheckAmountCard } from '../components/check-amount-card';
import { CheckPhotos } from '../components/check-photos';
import { DiscardDraftButton } from '../components/discard-draft-button';
import { SaveFailureBanner } from '../components/save-failure-banner';
import { StepLayout } from '../components/step-layout';
import { useDepositForm } from '../hooks/use-deposit-form';
import type { DraftEditor } from '../hooks/use-draft-editor';

interface AmountsStepProps {
  editor: DraftEditor;
  initialAccountSearch: string | undefined;
  refusal: Refusal | null;
  onCapture: (side: CheckSide) => void;
  /** Called only when the amounts are valid. */
  onReview: () => void;
}

export function AmountsStep({
  editor,
  initialAccountSearch,
  refusal,
  onCapture,
  onReview,
}: AmountsStepProps): ReactElement {
  const { draft, saveStatus } = editor;
  const { haptics } = useDependencies();
  const clientsQuery = useClients();
  const { constraints, errors, setAmounts, updateAllocation, submitForm } = useDepositForm(editor);
  // The picker is open while this is defined.
  const [accountSearch, setAccountSearch] = useState(initialAccountSearch);
  const scrollViewRef = useRef<ScrollView>(null);
  const totalErrorMessage = errors.total?.message;

  function openAccountPicker(): void {
    // A split usually stays within one client's accounts.
    setAccountSearch(draft.allocations[0]?.clientName ?? '');
  }

  function revealErrors(): void {
    haptics.playError();
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <StepLayout
      title="Deposit check"
      stepNumber={1}
      footer={
        <>
          {totalErrorMessage && <Banner tone="error" message={totalErrorMessage} />}
          <ActionButton
            label="Review"
            onPress={() => submitForm(onReview, revealErrors)}
            style={styles.reviewButton}
          />
        </>
      }
    >
      <ScreenScrollView ref={scrollViewRef} onRefresh={clientsQuery.refetch}>
        <SaveFailureBanner editor={editor} />
        {refusal?.fixStep === 'amounts' && <Banner tone="error" message={refusal.message} />}
        {draft.isOutcomeUnknown && (
          <Banner
            tone="warning"
            title="Sent, but not confirmed"
            message="Tap Review to retry. If your firm already has this deposit, changes won’t apply."
          />
        )}
        <View style={styles.form}>
          <CheckAmountCard
            value={draft.checkAmountText}
            depositLimit={constraints.depositLimit}
            errorMessage={errors.checkAmountText?.message}
            isDraftSaved={saveStatus === 'saved'}
            autoFocus={draft.checkAmountText === '' && initialAccountSearch === undefined}
            onChangeText={(text) => setAmounts(setCheckAmount(draft, text))}
          />
          <Section
            title="Deposit to"
            accessory={
              <CompactTextProvider>
                <UnallocatedAmount amounts={draft} />
              </CompactTextProvider>
            }
          >
            <ListGroup>
              {draft.allocations.map((allocation, index) => (
                <AllocationRow
                  key={allocation.accountId}
                  allocation={allocation}
                  errors={errors.allocations?.[index]}
                  taxYears={constraints.taxYears}
                  onChange={(changes) => updateAllocation(allocation.accountId, changes)}
                  onRemove={() => setAmounts(removeAllocation(draft, allocation.accountId))}
                />
              ))}
              {draft.allocations.length < MAX_ALLOCATION_COUNT && (
                <Touchable
                  aria-label="Add account"
                  onPress={openAccountPicker}
                  style={styles.addButton}
                >
                  <Icon name="plus" color="primary" />
                  <Text variant="titleMedium" color="primary">
                    Add account
                  </Text>
                </Touchable>
              )}
            </ListGroup>
          </Section>
          <Section title="Check photos">
            <CheckPhotos draft={draft} onCapture={onCapture} />
          </Section>
          {saveStatus !== 'unsaved' && <DiscardDraftButton editor={editor} />}
        </View>
      </ScreenScrollView>
      {accountSearch !== undefined && (
        <AccountPickerSheet
          initialSearchText={accountSearch}
          selectedAccountIds={draft.allocations.map(({ accountId }) => accountId)}
          onSelect={(allocation) => setAmounts(addAllocation(draft, allocation))}
          onDeselect={(accountId) => setAmounts(removeAllocation(draft, accountId))}
          onDismiss={() => setAccountSearch(undefined)}
        />
      )}
    </StepLayout>
  );
}

function UnallocatedAmount({ amounts }: { amounts: DraftAmounts }): ReactElement | null {
  const cents = computeUnallocatedAmount(amounts);
  if (cents === null || amounts.allocations.length === 0) return null;
  if (cents === 0) {
    return (
      <Text variant="titleSmall" color="gain">
        Fully allocated
      </Text>
    );
  }
  return (
    <FigureText variant="titleSmall" color={cents > 0 ? 'warning' : 'loss'}>
      {`${formatCents(asCents(Math.abs(cents)))} ${cents > 0 ? 'left' : 'over'}`}
    </FigureText>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs },
  reviewButton: { marginTop: spacing.xs },
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
  },
});
