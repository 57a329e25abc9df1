import { formatBookingCode, isBookingCode } from '@zoji/core';
import { useRef, useState } from 'react';

import { useCodeLookup } from '@/api-client/counter';
import { getNextStepHref, useOpenStaffBooking } from '@/components/counter/use-open-staff-booking';
import { useTranslation } from '@/context/language-context';
import { getErrorMessage } from '@/utils/error-message';

interface BookingLookup {
  findByCode: (code: string) => void;
  findByScan: (text: string) => void;
  isPending: boolean;
  /** Why the last code opened no booking. */
  failure?: { message: string; retry?: () => void };
}

/** Looks up a typed or scanned code, and replaces the scanner with the booking's next step. */
export function useBookingLookup(): BookingLookup {
  const { t } = useTranslation();
  const openStaffBooking = useOpenStaffBooking('replace');
  const { mutate, isPending } = useCodeLookup();
  const [failure, setFailure] = useState<BookingLookup['failure']>();
  const lastScannedText = useRef<string>(undefined);

  function findByCode(code: string): void {
    setFailure(undefined);
    mutate(code, {
      onSuccess: (booking) => {
        if (booking) openStaffBooking(booking, getNextStepHref(booking));
        else
          setFailure({ message: t('counter.scan.unknownCode', { code: formatBookingCode(code) }) });
      },
      onError: (error) =>
        setFailure({ message: getErrorMessage(error, t), retry: () => findByCode(code) }),
    });
  }

  function findByScan(text: string): void {
    // The camera reports a code for as long as it stays in view.
    if (text === lastScannedText.current) return;
    lastScannedText.current = text;
    if (isBookingCode(text)) findByCode(text);
    else setFailure({ message: t('counter.scan.foreignCode') });
  }

  return { findByCode, findByScan, isPending, failure };
}
