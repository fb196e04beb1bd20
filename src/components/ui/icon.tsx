import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorRole } from '@/theme/palettes';
import { useColors } from '@/theme/themes';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** A decorative icon; the control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'onSurface' }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

/** Draws the icons inside Paper's components, hidden from screen readers like `Icon`. */
export function renderPaperIcon(props: {
  name: string;
  size: number;
  color?: string;
}): ReactElement {
  const { name, size, color } = props;
  return <MaterialCommunityIcons name={name as IconName} size={size} color={color} aria-hidden />;
}
