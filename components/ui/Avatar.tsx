import type { ReactNode } from 'react';

import { radius } from '@/constants/tokens';
import { getInitials } from '@/lib/format/text';
import { useTheme } from '@/lib/theme';

import { Column } from './Layout';
import { Photo } from './Photo';
import { Text } from './Text';

const TONES = ['accent', 'brand', 'info', 'success', 'warning'] as const;

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
  isOnFill?: boolean;
}

export function Avatar({ name, photoUrl, size = 44, isOnFill = false }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const initials = getInitials(name);
  const tone = TONES[(initials.codePointAt(0) ?? 0) % TONES.length] ?? 'brand';
  const frame = { width: size, height: size, borderRadius: radius.pill };
  if (photoUrl) return <Photo uri={photoUrl} style={frame} />;

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[frame, { backgroundColor: isOnFill ? colors.glass : colors[`${tone}Tint`] }]}
    >
      <Text
        variant="price"
        color={isOnFill ? 'onFill' : tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initials}
      </Text>
    </Column>
  );
}
