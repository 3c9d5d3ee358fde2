import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { COMPACT_FONT_SCALE, spacing, type Tone } from '@/constants/tokens';
import { MAX_QUALITY_POINTS } from '@/domain/listings/quality';
import { useIsOnline } from '@/hooks/useConnection';
import { openTourEditor } from '@/lib/studio/routes';

import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { IconTile } from '../ui/ListRow';
import type { LabeledAction } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MediaListingPicker } from './MediaListingPicker';
import { VideoSourceSheet } from './VideoSourceSheet';

function CreateCard({
  icon,
  tone,
  note,
  ...action
}: LabeledAction & { icon: IconName; tone: Tone; note: string }): ReactNode {
  return (
    <Touchable {...action} accessibilityHint={note} style={{ flex: 1 }}>
      <Card gap="sm" style={{ flexGrow: 1, padding: spacing.md, paddingRight: spacing.xs }}>
        <IconTile icon={icon} tone={tone} />
        <Column>
          <Text variant="bodyStrong" fit="cell">
            {action.label}
          </Text>
          <Text variant="caption" color="tertiary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {note}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

export function CreateMediaCards(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'video' | 'tour' | null>(null);

  return (
    <Row gap="sm" align="stretch">
      <CreateCard
        icon="video"
        tone="info"
        label={t('studio.video.title')}
        note={t('studio.qualityGain', { points: MAX_QUALITY_POINTS.video })}
        onPress={() => setOpenSheet('video')}
      />
      <CreateCard
        icon="rotate3d"
        tone="brand"
        label={t('studio.tour.title')}
        note={t('studio.qualityGain', { points: MAX_QUALITY_POINTS.vr })}
        onPress={() => setOpenSheet('tour')}
      />
      <CreateCard
        icon="radio"
        tone="accent"
        label={t('live.goLive')}
        note={t('live.tagline')}
        disabled={!isOnline}
        onPress={() => router.push('/studio/live-editor')}
      />
      <VideoSourceSheet isOpen={openSheet === 'video'} onClose={() => setOpenSheet(null)} />
      <MediaListingPicker
        isOpen={openSheet === 'tour'}
        onClose={() => setOpenSheet(null)}
        onSelect={({ id }) => openTourEditor(id)}
      />
    </Row>
  );
}
