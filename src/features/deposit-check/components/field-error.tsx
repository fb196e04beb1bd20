import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';

interface FieldErrorProps extends TextProps {
  message: string | undefined;
}

export function FieldError({ message, ...props }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="bodySmall" color="loss" {...props}>
      {message}
    </Text>
  );
}
