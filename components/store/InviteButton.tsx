import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { useIsOnline } from '@/hooks/useConnection';
import { useNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useInvitation, useReplaceInvitation } from '@/hooks/useStoreResources';
import { formatDayAndTime } from '@/lib/format/dates';
import { useLanguage } from '@/lib/i18n';
import { createStyles } from '@/lib/theme';

import { Button } from '../ui/Button';
import { CopyButton } from '../ui/CopyButton';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ResourceFallback } from '../ui/ResourceView';
import { Sheet } from '../ui/Sheet';
import { CardsSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

function InvitationDetails(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const { storeName } = useProfile();
  const invitation = useInvitation();
  const replaceInvitation = useReplaceInvitation();
  if (!invitation.data) return <ResourceFallback resource={invitation} skeleton={<CardsSkeleton heights={[236]} />} />;

  const { code, expiresAt } = invitation.data;
  const expiry = formatDayAndTime(expiresAt, nowMs, language);

  return (
    <>
      <Column gap="xs" align="center" style={styles.codeBox}>
        <Text variant="figure" color="brand" selectable fit="line" style={styles.code}>
          {code}
        </Text>
        <Text variant="secondary" color="secondary" align="center">
          {t('store.invitation.validUntil', { expiry })}
        </Text>
      </Column>
      <Row gap="sm">
        <CopyButton label={t('common.copy')} text={code} />
        <Button
          fill
          icon="share2"
          label={t('common.share')}
          onPress={() => Share.share({ message: t('store.invitation.message', { storeName, code, expiry }) })}
        />
      </Row>
      <ListRow
        icon="refreshCw"
        title={t('store.invitation.replace')}
        subtitle={t('store.invitation.replaceHint')}
        trailing={null}
        disabled={!isOnline}
        onPress={() => replaceInvitation(code)}
      />
    </>
  );
}

export function InviteButton(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        fill
        icon="userPlus"
        label={t('store.invitation.action')}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('auth.invitationCode')}>
        <InvitationDetails />
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  codeBox: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.brandTint },
  code: { letterSpacing: spacing.xs },
}));
