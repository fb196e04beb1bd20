import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ActionButton, LinkButton } from '@/components/ui/buttons';
import { GroupHeading } from '@/components/ui/headings';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SecondaryText } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { formatCount } from '@/domain/numbers';
import { normalizeSymbolInput, suggestSymbols, validateNewSymbol } from '@/domain/watchlist';
import { useHeldSymbols } from '@/queries/holdings';
import { spacing } from '@/theme/metrics';

import { SAVE_FAILURE_MESSAGE, type WatchlistEditor } from '../hooks/use-watchlist-editor';

const SUGGESTION_COUNT = 12;

interface AddSymbolSheetProps {
  watchlist: string[];
  editor: WatchlistEditor;
  onDismiss: () => void;
}

export function AddSymbolSheet(props: AddSymbolSheetProps): ReactElement {
  return (
    <BottomSheet
      title="Add a symbol"
      accessory={<LinkButton label="Cancel" onPress={props.onDismiss} />}
      isFullHeight
      onDismiss={props.onDismiss}
    >
      <AddSymbolForm {...props} />
    </BottomSheet>
  );
}

// The state is inside the sheet because a portal passes new props on late, which moves the caret.
function AddSymbolForm({ watchlist, editor, onDismiss }: AddSymbolSheetProps): ReactElement {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const heldSymbols = useHeldSymbols().data?.values() ?? [];
  const suggestions = suggestSymbols(heldSymbols, watchlist, text).slice(0, SUGGESTION_COUNT);

  async function submitSymbol(input: string): Promise<void> {
    const symbol = normalizeSymbolInput(input);
    const validationMessage = validateNewSymbol(watchlist, symbol);
    if (validationMessage) return setErrorMessage(validationMessage);
    if (await editor.addSymbols([symbol])) onDismiss();
    else setErrorMessage(SAVE_FAILURE_MESSAGE);
  }

  return (
    <>
      <TextField
        label="Symbol"
        icon="magnify"
        placeholder="For example, AAPL or BRK.B"
        value={text}
        errorMessage={errorMessage}
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(undefined);
        }}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submitSymbol(text)}
      />
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.suggestions}>
        {suggestions.length > 0 && <GroupHeading title="Held by your clients" />}
        <ListGroup>
          {suggestions.map(({ symbol, description, clientCount }) => (
            <ListRow
              key={symbol}
              title={symbol}
              subtitle={description}
              values={<SecondaryText>{formatCount(clientCount, 'client')}</SecondaryText>}
              trailing={<Icon name="plus-circle-outline" color="primary" />}
              accessibilityHint="Adds it to your watchlist"
              onPress={() => void submitSymbol(symbol)}
            />
          ))}
        </ListGroup>
      </ScrollView>
      <ActionButton label="Add to watchlist" onPress={() => void submitSymbol(text)} />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flex: 1, marginTop: spacing.xs, marginBottom: spacing.md },
});
