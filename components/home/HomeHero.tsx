import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE, spacing } from '@/constants/tokens';
import { getRegionName } from '@/domain/regions';
import { getDayStartMs, getShanghaiDay, HOUR_MS } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/Button';
import { Gradient } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** How far the first card reaches up into the hero. */
export const HERO_OVERLAP = 40;

function getDayPart(nowMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = (nowMs - getDayStartMs(getShanghaiDay(nowMs))) / HOUR_MS;
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHero(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const dayPart = getDayPart(useNow());
  const { name, photoUrl, storeName, city } = useProfile();

  return (
    <Gradient style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
      <Touchable label={t('account.card.title')} onPress={() => router.push('/profile/card')}>
        <Avatar name={name} photoUrl={photoUrl} isOnFill />
      </Touchable>
      <Column fill>
        <Text
          variant="price"
          color="onFill"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t(`home.greetings.${dayPart}`, { name })}
        </Text>
        <Text variant="secondary" color="onFill" numberOfLines={1}>
          {joinFacts([storeName, getRegionName(city, language)])}
        </Text>
      </Column>
      <IconButton icon="search" variant="glass" label={t('home.search.title')} onPress={() => router.push('/search')} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: HERO_OVERLAP + spacing.lg,
  },
});
