import { createContext, useContext } from 'react';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/context/theme-context';

/** The background behind a component. Cards, sheets and footers provide it. */
export const SurfaceContext = createContext<ColorName>('ground');

/** The fill that is distinct from the current surface: ground on a card, card on anything else. */
export function useFillName(): ColorName {
  return useContext(SurfaceContext) === 'card' ? 'ground' : 'card';
}

export function useFillColor(): string {
  return useTheme().colors[useFillName()];
}
