import { MAX_MESSAGE_LENGTH } from '@zoji/core';
import { messageTextSchema, type AttachedBooking, type Booking } from '@zoji/core/contract';
import { useState, type ReactNode } from 'react';

import { useBooking } from '@/api-client/bookings';
import type { Chat } from '@/api-client/support-keys';
import { Field } from '@/components/common/field';
import { IconButton } from '@/components/common/icon-button';
import { Row } from '@/components/common/row';
import { useTranslation } from '@/context/language-context';
import { useSinglePress } from '@/hooks/use-single-press';
import type { Translate } from '@/locales';
import { setChatDraft, useChatDraft } from '@/services/chat-store';

import { BookingChip } from './booking-chip';
import { MessageInput } from './message-input';

interface ComposerProps {
  chat: Chat;
  bookingId?: string;
  closedNotice?: ReactNode;
  onSend: (text: string, booking: AttachedBooking | null) => void;
}

function toAttachedBooking({ id, vehicle, pickupAt, returnAt }: Booking): AttachedBooking {
  return { id, vehicleModel: vehicle.model, pickupAt, returnAt };
}

function describeInvalidDraft(draft: string, t: Translate): string {
  const { length } = draft.trim();
  if (length === 0) return t('support.chat.required');
  if (length <= MAX_MESSAGE_LENGTH) return t('errors.field.invalid');
  return t('support.chat.tooLong', { count: length - MAX_MESSAGE_LENGTH });
}

export function Composer({ chat, bookingId, closedNotice, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const draft = useChatDraft(chat);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const [isDetached, setIsDetached] = useState(false);
  const booking = useBooking(bookingId).data;
  const attachedBooking = booking && !isDetached ? toAttachedBooking(booking) : null;
  const parsedDraft = messageTextSchema.safeParse(draft);
  if (isErrorShown && parsedDraft.success) setIsErrorShown(false);
  const error = isErrorShown ? describeInvalidDraft(draft, t) : undefined;
  const isClosed = Boolean(closedNotice);

  function submitDraft(): void {
    setIsErrorShown(!parsedDraft.success);
    if (!parsedDraft.success) return;
    onSend(parsedDraft.data, attachedBooking);
    setChatDraft(chat, '');
  }
  const { handlePress, isLocked } = useSinglePress(submitDraft);

  return (
    <>
      {closedNotice}
      {attachedBooking && !isClosed && (
        <Row>
          <BookingChip
            action="detach"
            booking={attachedBooking}
            onPress={() => setIsDetached(true)}
          />
        </Row>
      )}
      <Field error={error}>
        <Row align="flex-end">
          <MessageInput
            value={draft}
            error={error}
            readOnly={isClosed}
            onChangeText={(text) => setChatDraft(chat, text)}
          />
          <IconButton
            icon="send"
            variant="primary"
            size="large"
            label={t('support.chat.send')}
            disabled={isClosed || isLocked}
            onPress={handlePress}
          />
        </Row>
      </Field>
    </>
  );
}
