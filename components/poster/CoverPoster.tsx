import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradient, palettes, spacing } from '@/constants/tokens';
import { joinFacts } from '@/lib/format/text';

import { Gradient } from '../ui/Card';
import { Column, Divider, Row } from '../ui/Layout';
import { KindLabel, PosterByline, PosterFacts, PosterPhoto, PosterText, type PosterProps } from './parts';

const BACKGROUND_COLOR = palettes.dark.brandTint;
const FADE_COLORS = [`${BACKGROUND_COLOR}00`, `${BACKGROUND_COLOR}CC`, BACKGROUND_COLOR] as const;
const BODY_COLORS = [BACKGROUND_COLOR, gradient.colors[0]] as const;

/** One large photo that fades into a dark panel. */
export function CoverPoster({ content, photos }: PosterProps): ReactNode {
  const [coverUrl] = photos.urls;
  return (
    <View style={styles.poster}>
      <Gradient style={styles.cover}>
        {coverUrl !== undefined && <PosterPhoto url={coverUrl} photos={photos} style={StyleSheet.absoluteFill} />}
        <KindLabel kind={content.kind} />
        <LinearGradient colors={FADE_COLORS} locations={[0, 0.6, 1]} style={styles.heading}>
          <PosterText variant="title" color="onFill" numberOfLines={2}>
            {content.name}
          </PosterText>
          <PosterText variant="secondary" color="onFillMuted">
            {content.location}
          </PosterText>
        </LinearGradient>
      </Gradient>
      <LinearGradient colors={BODY_COLORS} style={styles.body}>
        <Column gap="xxs">
          <Row gap="sm" align="baseline" wrap>
            <PosterText variant="figure" style={styles.price} fit="line">
              {content.price}
            </PosterText>
            <PosterText variant="secondary" color="onFillMuted">
              {content.unitPrice}
            </PosterText>
          </Row>
          <PosterText variant="caption" color="onFillMuted" numberOfLines={2}>
            {joinFacts(content.tags)}
          </PosterText>
        </Column>
        <PosterFacts facts={content.facts} isOnFill />
        <Divider isOnFill />
        <PosterByline content={content} photos={photos} />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { backgroundColor: BACKGROUND_COLOR },
  cover: { aspectRatio: 1.08, justifyContent: 'flex-end' },
  heading: { paddingHorizontal: spacing.lg, paddingTop: 72 },
  // The overlap hides the seam that a fractional photo height would leave.
  body: { gap: spacing.md, marginTop: -1, padding: spacing.lg, paddingTop: spacing.sm },
  price: { color: palettes.dark.accent },
});
