import { Image, type ImageStyle } from 'expo-image';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp } from 'react-native';

import { palettes, radius, spacing } from '@/constants/tokens';
import type { PosterContent } from '@/lib/format/poster';
import { joinFacts } from '@/lib/format/text';
import { useServices } from '@/lib/services/context';

import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import type { PosterPhotos } from './usePosterPhotos';

const PORTRAIT_SIZE = 44;

/** A poster is an image for other people, so the phone's theme and text size do not apply to it. */
export const posterColors = palettes.light;

export interface PosterProps {
  content: PosterContent;
  photos: PosterPhotos;
}

/** Renders nothing for empty text. */
export function PosterText({ color = 'primary', style, ...props }: ComponentProps<typeof Text>): ReactNode {
  if (!props.children) return null;
  return <Text allowFontScaling={false} numberOfLines={1} style={[{ color: posterColors[color] }, style]} {...props} />;
}

export function PosterPhoto({
  url,
  photos,
  style,
}: {
  url: string;
  photos: PosterPhotos;
  style: StyleProp<ImageStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const { deviceFiles } = useServices();
  return (
    <Image
      key={url}
      source={deviceFiles.resolveUri(url)}
      accessibilityLabel={t('poster.photo')}
      contentFit="cover"
      style={style}
      onLoad={() => photos.onSettled(url, true)}
      onError={() => photos.onSettled(url, false)}
    />
  );
}

export function KindLabel({ kind }: { kind: string }): ReactNode {
  return (
    <View style={styles.kindLabel}>
      <PosterText variant="captionStrong" color="brand">
        {kind}
      </PosterText>
    </View>
  );
}

export function PosterFacts({ facts, isOnFill }: { facts: PosterContent['facts']; isOnFill?: boolean }): ReactNode {
  return (
    <Row
      gap="md"
      justify="space-evenly"
      style={[styles.facts, { backgroundColor: posterColors[isOnFill ? 'glass' : 'page'] }]}
    >
      {facts.map(({ label, value }) => (
        <Column key={label} align="center" style={styles.fact}>
          <PosterText variant="bodyStrong" color={isOnFill ? 'onFill' : 'primary'}>
            {value}
          </PosterText>
          <PosterText variant="caption" color={isOnFill ? 'onFillMuted' : 'tertiary'}>
            {label}
          </PosterText>
        </Column>
      ))}
    </Row>
  );
}

/** For a dark background. It shows no phone number. */
export function PosterByline({ content, photos }: PosterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row gap="md">
        {photos.portraitUrl ? (
          <PosterPhoto url={photos.portraitUrl} photos={photos} style={styles.portrait} />
        ) : (
          <Avatar name={content.agentName} size={PORTRAIT_SIZE} isOnFill />
        )}
        <Column gap="xxs" fill>
          <PosterText variant="bodyStrong" color="onFill">
            {joinFacts([content.agentName, content.storeName])}
          </PosterText>
          <PosterText variant="caption" color="onFillMuted">
            {t('poster.invitation')}
          </PosterText>
        </Column>
        <Logo width={40} />
      </Row>
      <PosterText color="onFillMuted" numberOfLines={3} style={styles.smallPrint}>
        {joinFacts([content.license, content.verification])}
      </PosterText>
    </Column>
  );
}

const styles = StyleSheet.create({
  kindLabel: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: posterColors.surface,
  },
  facts: { padding: spacing.sm, borderRadius: radius.control },
  fact: { flexShrink: 1 },
  portrait: { width: PORTRAIT_SIZE, height: PORTRAIT_SIZE, borderRadius: radius.pill },
  smallPrint: { fontSize: 10, lineHeight: 14 },
});
