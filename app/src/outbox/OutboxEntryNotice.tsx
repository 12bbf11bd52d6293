import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../api/useErrorMessage';
import { useSession } from '../session/SessionContext';
import { Banner, Button, ButtonRow, ConfirmSheet } from '../ui';
import { isEntryEditable, type OutboxEntry } from './OutboxEntry';

interface OutboxEntryNoticeProps {
  entry: OutboxEntry;
  onEdit?: () => void;
  onDiscarded?: () => void;
}

/** Says that a write is waiting or why it was refused, and offers Edit and Discard when they are safe. */
export function OutboxEntryNotice({ entry, onEdit, onDiscarded }: OutboxEntryNoticeProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { outbox } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardEntry(): void {
    setIsConfirming(false);
    void outbox.discard(entry.id);
    onDiscarded?.();
  }

  return (
    <>
      {entry.refusal ? (
        <Banner tone="error" lead={t('states.refused')} message={getErrorMessage(entry.refusal)} />
      ) : (
        <Banner
          tone="warning"
          icon={Clock}
          lead={t('states.waiting')}
          message={t('states.waitingMessage')}
          action={{ label: t('states.sendNow'), onPress: () => outbox.flush() }}
        />
      )}
      {isEntryEditable(entry) && (
        <ButtonRow>
          {onEdit && <Button isCompact variant="tonal" label={t('common.edit')} onPress={onEdit} />}
          <Button isCompact variant="destructive" label={t('common.discard')} onPress={() => setIsConfirming(true)} />
        </ButtonRow>
      )}
      <ConfirmSheet
        isOpen={isConfirming && isEntryEditable(entry)}
        isDestructive
        title={t('states.discardTitle')}
        message={t('states.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={discardEntry}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
