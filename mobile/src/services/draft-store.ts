import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getRidePeriod,
  isSameTrip,
  normalizeGear,
  toIsoString,
  type GearSelection,
  type Period,
  type Trip,
} from '@zoji/core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface DraftTrip extends Trip {
  pickupAt: string;
  returnAt: string;
  gear: GearSelection[];
}

export interface Checklist {
  hasLicence: boolean;
  hasPhotoId: boolean;
  isOfAge: boolean;
}

interface Draft {
  /** The dates shared by Browse and Vehicle detail. Changing them leaves `trip` as it is. */
  ride: Period | null;
  /** What Gear and Quote show. */
  trip: DraftTrip | null;
  checklist: Checklist;
  /** The expiry of the account's hold. Unlike the booking itself, it outlives an expired session. */
  holdExpiresAt: string | null;
}

interface DraftState extends Draft {
  /** False until the stored draft has been read, or has failed to be read. */
  isHydrated: boolean;
}

const EMPTY_DRAFT: Draft = {
  ride: null,
  trip: null,
  checklist: { hasLicence: false, hasPhotoId: false, isOfAge: false },
  holdExpiresAt: null,
};

export const useDraft = create<DraftState>()(
  persist((): DraftState => ({ ...EMPTY_DRAFT, isHydrated: false }), {
    name: 'zoji.draft',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ isHydrated, ...draft }) => draft,
    onRehydrateStorage: () => markHydrated,
  }),
);

function markHydrated(): void {
  useDraft.setState({ isHydrated: true });
}

export function setDraftRide(ride: Period | null): void {
  useDraft.setState({ ride });
}

/** Keeps the gear. Another vehicle may need another licence, so that confirmation is reset. */
export function setDraftTrip(vehicleId: string, ride: Period): void {
  useDraft.setState(({ trip, checklist }) => ({
    ride,
    trip: {
      vehicleId,
      pickupAt: toIsoString(ride.start),
      returnAt: toIsoString(ride.end),
      gear: trip?.gear ?? [],
    },
    checklist: trip?.vehicleId === vehicleId ? checklist : { ...checklist, hasLicence: false },
  }));
}

export function setDraftGear(gear: readonly GearSelection[]): void {
  useDraft.setState(({ trip }) => ({ trip: trip && { ...trip, gear: normalizeGear(gear) } }));
}

export function setDraftChecklist(checklist: Checklist): void {
  useDraft.setState({ checklist });
}

export function setDraftHoldExpiry(holdExpiresAt: string | null): void {
  useDraft.setState({ holdExpiresAt });
}

/** Makes an earlier trip, such as that of an expired hold, the draft again. */
export function restoreDraft(trip: Trip): void {
  setDraftTrip(trip.vehicleId, getRidePeriod(trip));
  setDraftGear(trip.gear);
}

/** Keeps the dates that Browse is filtered by. */
export function discardDraftTrip(): void {
  useDraft.setState({ trip: null, checklist: EMPTY_DRAFT.checklist });
}

export function clearDraft(): void {
  useDraft.setState(EMPTY_DRAFT);
}

/** Clears the draft if `bookedTrip` was made from it. A draft of another trip is kept. */
export function clearDraftForTrip(bookedTrip: Trip): void {
  const { trip } = useDraft.getState();
  if (trip && isSameTrip(trip, bookedTrip)) clearDraft();
}
