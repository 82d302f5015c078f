import type { ChatMessage, ReplyReport } from '@predictions/core';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { isOrdinary } from '../../data/api/errors';
import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useSave } from '../../shell/use-save';
import { Icon } from '../../ui/icon';
import { useColors } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';

const QUESTION = {
  title: 'Report this reply?',
  message:
    'Report a reply that is harmful, offensive or wrong. Only this reply is sent, and we will be able to read it. Your own messages are not sent.',
  confirmLabel: 'Report',
};

export function ReportButton({ reply }: { reply: ChatMessage }): ReactNode {
  const { dialogs, monitoring } = useServices();
  const { api, journal } = useAccount();
  const colors = useColors();
  const save = useSave();
  const [isSending, setIsSending] = useState(false);

  async function report(): Promise<void> {
    if (!(await dialogs.confirm(QUESTION))) return;

    setIsSending(true);
    try {
      const body: ReplyReport = { text: reply.text };
      await api.request({ method: 'POST', path: '/chat/reports', body });
      showToast('Reported. Thank you for telling us.');
      save(() => journal.saveRecord('chatMessage', { ...reply, reported: true }));
    } catch (error) {
      if (!isOrdinary(error)) monitoring.report(error);
      showToast("The report couldn't be sent. Check your connection and try again later.");
    } finally {
      setIsSending(false);
    }
  }

  return (
    <Touchable
      label={reply.reported ? 'Reported' : 'Report this reply'}
      disabled={isSending || reply.reported}
      aria-busy={isSending}
      onPress={() => void report()}
      style={styles.button}
    >
      {isSending ? (
        <ActivityIndicator color={colors.muted} />
      ) : (
        <Icon name={reply.reported ? 'flag' : 'flag-outline'} size={16} color="outline" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
