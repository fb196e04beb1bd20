import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscardDraftSheet } from '@/components/discard-draft-sheet';
import { AmountText } from '@/components/ui/amount-text';
import { Banner } from '@/components/ui/banner';
import { GroupHeading } from '@/components/ui/headings';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { StatusBadge } from '@/components/ui/status-badge';
import { Touchable } from '@/components/ui/touchable';
import { summarizeDraft, type DepositDraft } from '@/domain/deposit-draft';
import { useDiscardDraft } from '@/queries/deposit-drafts';
import { sizes, spacing } from '@/theme/metrics';

export function DraftList({ drafts }: { drafts: readonly DepositDraft[] }): ReactElement {
  const discardMutation = useDiscardDraft();
  const [draftToDiscard, setDraftToDiscard] = useState<DepositDraft | null>(null);
  return (
    <View>
      <GroupHeading title="Drafts on this phone" />
      <View style={styles.content}>
        <ListGroup>
          {drafts.map((draft) => (
            <DraftRow key={draft.id} draft={draft} onDiscard={() => setDraftToDiscard(draft)} />
          ))}
        </ListGroup>
        {discardMutation.isError && (
          <Banner tone="error" message="Couldn’t discard the draft. Try again." />
        )}
      </View>
      {draftToDiscard !== null && (
        <DiscardDraftSheet
          isOutcomeUnknown={draftToDiscard.isOutcomeUnknown}
          onConfirm={() => discardMutation.mutate(draftToDiscard.id)}
          onDismiss={() => setDraftToDiscard(null)}
        />
      )}
    </View>
  );
}

function DraftRow({
  draft,
  onDiscard,
}: {
  draft: DepositDraft;
  onDiscard: () => void;
}): ReactElement {
  const router = useRouter();
  const { title, progress, checkAmount } = summarizeDraft(draft);
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={<IconTile icon="pencil-outline" />}
          title={title}
          subtitle={progress}
          values={
            <>
              <AmountText cents={checkAmount} />
              <StatusBadge label="Draft" tone="neutral" />
            </>
          }
          onPress={() => router.push({ pathname: '/deposit-check', params: { draftId: draft.id } })}
        />
      </View>
      <Touchable aria-label={`Discard draft: ${title}`} onPress={onDiscard} style={styles.discard}>
        <Icon name="trash-can-outline" color="onSurfaceVariant" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  row: { flexDirection: 'row' },
  summary: { flex: 1, marginRight: -spacing.md },
  discard: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
