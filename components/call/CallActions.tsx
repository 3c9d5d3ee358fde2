import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isCallActive, type Call } from '@/domain/calls/call';
import { endCallContract } from '@/domain/calls/contracts';
import { isListingClosed } from '@/domain/listings/listing';
import { useCallable } from '@/hooks/useCallable';
import { useCallRecords, usePlaceCall } from '@/hooks/useCalls';
import { useIsOnline } from '@/hooks/useConnection';

import { useSaveChatAsClient } from '../chat/SaveContact';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CallNoteSheet } from './CallNoteSheet';

function CallButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return (
    <Column gap="sm" align="center" style={styles.button}>
      <IconButton size={68} variant="glass" {...props} />
      <Text variant="secondary" color="onFill" align="center" aria-hidden>
        {props.label}
      </Text>
    </Column>
  );
}

export function CallActions({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const endCall = useCallable(endCallContract);
  const placeCall = usePlaceCall();
  const saveChatAsClient = useSaveChatAsClient();
  const { client, chat, listing } = useCallRecords(call);
  const canSaveNote = client !== undefined || (listing !== undefined && !isListingClosed(listing));
  const isActive = isCallActive(call);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const [wasActive, setWasActive] = useState(isActive);
  if (wasActive !== isActive) {
    setWasActive(isActive);
    if (call.durationSec && canSaveNote) setIsNoteOpen(true);
  }

  return (
    <Row gap="sm" justify="center" align="flex-start">
      {canSaveNote && (
        <CallButton
          icon="stickyNote"
          label={t(isActive ? 'calls.takeNote' : 'calls.addNote')}
          onPress={() => setIsNoteOpen(true)}
        />
      )}
      {chat && !client && (
        <CallButton
          icon="userPlus"
          label={t('chats.saveAsClient')}
          disabled={!isOnline}
          onPress={() => saveChatAsClient(chat.id)}
        />
      )}
      {client && Boolean(call.durationSec) && (
        <CallButton
          icon="calendarPlus"
          label={t('chats.bookViewing')}
          onPress={() => router.push(`/agenda/viewing?clientId=${client.id}`)}
        />
      )}
      {isActive && (
        <CallButton
          icon="phoneOff"
          variant="destructive"
          label={t('calls.endCall')}
          disabled={!isOnline}
          onPress={() => endCall.mutateAsync({ callId: call.id })}
        />
      )}
      {!isActive && (
        <CallButton
          icon="phone"
          variant="white"
          label={t(call.direction === 'inbound' ? 'calls.callBack' : 'calls.callAgain')}
          disabled={!isOnline}
          onPress={async () => router.replace(`/calls/${await placeCall(call.target)}`)}
        />
      )}
      {canSaveNote && <CallNoteSheet call={call} isOpen={isNoteOpen} onClose={() => setIsNoteOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { width: 104 } });
