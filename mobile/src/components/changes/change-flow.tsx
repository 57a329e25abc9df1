import type { ChangeCause, Role, TripField } from '@zoji/core';
import type { Booking, ChangePreview } from '@zoji/core/contract';
import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useChangeBooking, useChangePreview } from '@/api-client/changes';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useGoBack } from '@/hooks/use-go-back';

import { ChangeEditor, type EditorTab } from './change-editor';
import { ChangeFooter } from './change-footer';
import { ChangeReview } from './change-review';
import { getChangeErrorMessage, getStaffErrorMessage } from './change-text';
import { useChangeDraft } from './use-change-draft';

interface ChangeFlowProps {
  booking: Booking;
  role: Role;
  changeableFields: readonly TripField[];
  initialCause: ChangeCause;
  initialTab: EditorTab;
  bookingHref: Href;
}

interface Review {
  booking: Booking;
  preview: ChangePreview;
}

/** Two steps: edit the booking, then compare old and new and confirm. */
export function ChangeFlow({
  booking,
  role,
  changeableFields,
  initialCause,
  initialTab,
  bookingHref,
}: ChangeFlowProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack(bookingHref);
  const draft = useChangeDraft(booking, initialCause);
  const [tab, setTab] = useState(initialTab);
  const [isReviewing, setIsReviewing] = useState(false);
  const [confirmedReview, setConfirmedReview] = useState<Review>();
  const previewQuery = useChangePreview(
    booking,
    draft.hasChanges && draft.ride ? draft.changes : undefined,
  );
  const changeMutation = useChangeBooking(booking.id);
  const { discardSheet, allowLeave } = useDiscardGuard(draft.hasChanges);
  const getMessage = role === 'staff' ? getStaffErrorMessage : getChangeErrorMessage;

  const preview = previewQuery.error ? undefined : previewQuery.data;
  // A change that stops being possible during the review is corrected in the editor.
  if (isReviewing && !preview) {
    setIsReviewing(false);
  }

  // The saved booking arrives before the screen has closed, and must not replace the review.
  const isConfirmed = changeMutation.isPending || changeMutation.isSuccess;
  const review = isConfirmed ? confirmedReview : isReviewing && preview && { booking, preview };

  function openReview(): void {
    changeMutation.reset();
    setIsReviewing(true);
  }

  function confirmChange(shownReview: Review): void {
    const { total, deposit, requiresAgreement } = shownReview.preview;
    setConfirmedReview(shownReview);
    const expectedPrice = { expectedTotal: total, expectedDeposit: deposit };
    changeMutation.mutate(
      { ...draft.changes, ...expectedPrice, renterAgreed: requiresAgreement },
      {
        onSuccess: () => {
          allowLeave();
          showToast(t('changes.saved'), 'good');
          goBack();
        },
      },
    );
  }

  return (
    <>
      {review ? (
        <ChangeReview
          // An agreement is to one price, so a new price clears the checkboxes.
          key={`${review.preview.total}:${review.preview.deposit}`}
          {...review}
          role={role}
          error={changeMutation.error ? getMessage(changeMutation.error, t) : undefined}
          isSaving={changeMutation.isPending}
          onBack={() => setIsReviewing(false)}
          onConfirm={() => confirmChange(review)}
        />
      ) : (
        <ChangeEditor
          booking={booking}
          role={role}
          changeableFields={changeableFields}
          draft={draft}
          tab={tab}
          onTabChange={setTab}
          onBack={goBack}
          footer={
            <ChangeFooter
              booking={booking}
              draft={draft}
              previewQuery={previewQuery}
              error={previewQuery.error ? getMessage(previewQuery.error, t) : undefined}
              onReview={openReview}
            />
          }
        />
      )}
      {discardSheet}
    </>
  );
}
