import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { createPhoneLink } from '@/domain/contact-links';
import { parseCents, parseOptionalCents } from '@/domain/money';
import { computePercent, formatPercent, UNKNOWN_VALUE } from '@/domain/numbers';
import { formatHeldQuantity } from '@/domain/securities';
import { spacing } from '@/theme/metrics';

import { useAmountMask } from './ui/amount-mask';
import { AmountText } from './ui/amount-text';
import { IconTile } from './ui/icon-tile';
import { ListRow } from './ui/list-row';
import { SecondaryText } from './ui/text';
import { Touchable } from './ui/touchable';
import { useContactLink } from './use-contact-link';

interface HolderRowProps {
  holder: Schemas['Holding'];
  symbol: string;
}

/** A client who holds `symbol`. The row opens the client, and the button at its end calls. */
export function HolderRow({ holder, symbol }: HolderRowProps): ReactElement {
  const router = useRouter();
  const maskAmount = useAmountMask();
  const { openLink, failureSheet } = useContactLink();
  const { clientId, clientName, clientPhone, quantity } = holder;
  const marketValue = parseOptionalCents(holder.marketValue);
  const percent = computePercent(marketValue, parseCents(holder.clientTotalValue));

  return (
    <View style={styles.row}>
      <View style={styles.client}>
        <ListRow
          title={clientName}
          subtitle={maskAmount(quantity ? formatHeldQuantity(quantity, symbol) : UNKNOWN_VALUE)}
          values={
            <>
              <AmountText cents={marketValue} />
              {percent !== null && (
                <SecondaryText>
                  {formatPercent(percent, { fractionDigits: 1 })} of assets
                </SecondaryText>
              )}
            </>
          }
          onPress={() => router.push({ pathname: '/clients/[clientId]', params: { clientId } })}
        />
      </View>
      <Touchable
        aria-label={clientPhone ? `Call ${clientName}` : `No phone on file for ${clientName}`}
        disabled={!clientPhone}
        onPress={() => clientPhone && openLink(createPhoneLink(clientPhone))}
        style={styles.callButton}
      >
        {clientPhone ? (
          <IconTile icon="phone-outline" tone="primary" />
        ) : (
          <IconTile icon="phone-off-outline" />
        )}
      </Touchable>
      {failureSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  client: { flex: 1 },
  callButton: { justifyContent: 'center', paddingRight: spacing.md },
});
