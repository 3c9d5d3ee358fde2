import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';

import { Gradient } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { KindLabel, PosterByline, posterColors, PosterFacts, PosterPhoto, PosterText, type PosterProps } from './parts';

const MAX_TAG_COUNT = 4;

/** A grid of photos on white, above the facts and the agent's card. */
export function GalleryPoster({ content, photos }: PosterProps): ReactNode {
  const [coverUrl, ...otherUrls] = photos.urls;
  return (
    <View style={styles.poster}>
      <Column gap="xxs">
        <Gradient style={styles.cover}>
          {coverUrl !== undefined && <PosterPhoto url={coverUrl} photos={photos} style={StyleSheet.absoluteFill} />}
          <KindLabel kind={content.kind} />
        </Gradient>
        {otherUrls.length > 0 && (
          <Row gap="xxs" align="stretch" style={styles.strip}>
            {otherUrls.map((url) => (
              <PosterPhoto key={url} url={url} photos={photos} style={styles.stripPhoto} />
            ))}
          </Row>
        )}
      </Column>
      <Column gap="sm" style={styles.body}>
        <Row gap="md" align="flex-start">
          <Column fill>
            <PosterText variant="price" numberOfLines={2}>
              {content.name}
            </PosterText>
            <PosterText variant="caption" color="tertiary" numberOfLines={2}>
              {content.location}
            </PosterText>
          </Column>
          <Column align="flex-end">
            <PosterText variant="price" color="brand">
              {content.price}
            </PosterText>
            <PosterText variant="caption" color="tertiary">
              {content.unitPrice}
            </PosterText>
          </Column>
        </Row>
        <PosterText variant="secondary" color="secondary" numberOfLines={2}>
          {content.headline}
        </PosterText>
        <PosterFacts facts={content.facts} />
        <Row gap="xs" wrap>
          {content.tags.slice(0, MAX_TAG_COUNT).map((tag) => (
            <View key={tag} style={styles.tag}>
              <PosterText variant="caption" color="brand">
                {tag}
              </PosterText>
            </View>
          ))}
        </Row>
      </Column>
      <Gradient style={styles.footer}>
        <PosterByline content={content} photos={photos} />
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { backgroundColor: posterColors.surface },
  cover: { aspectRatio: 1.8 },
  strip: { aspectRatio: 4.4 },
  stripPhoto: { flex: 1 },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tag: {
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radius.small,
    backgroundColor: posterColors.brandTint,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
