import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DetailRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';

interface CheckNumberRowProps extends TouchableProps {
  checkNumber: string | null;
}

export function CheckNumberRow({ checkNumber, ...props }: CheckNumberRowProps): ReactElement {
  const label = checkNumber ? `Edit check number ${checkNumber}` : 'Add check number';
  const value = (
    <Text variant="titleMedium" color="primary">
      {checkNumber ?? 'Add'}
    </Text>
  );
  return (
    <Touchable aria-label={label} {...props}>
      {/* TalkBack would otherwise stop on the row, apart from its button. */}
      <View aria-hidden>
        <DetailRow label="Check number" value={value} />
      </View>
    </Touchable>
  );
}
