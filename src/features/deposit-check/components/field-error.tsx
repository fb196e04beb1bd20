import type { ReactElement } from 'react';

import { useAnnouncement } from '@/components/ui/banner';
import { Text, type TextProps } from '@/components/ui/text';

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
