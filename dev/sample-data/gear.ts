import type { GearGroup, GearIconName } from '@zoji/core';

export interface SampleGearItem {
  name: string;
  group: GearGroup;
  icon: GearIconName;
  /** In paise. */
  dayRate: number;
  stock: number;
}

export const SAMPLE_GEAR: SampleGearItem[] = [
  { name: 'Riding jacket', group: 'riding', icon: 'jacket', dayRate: 15_000, stock: 10 },
  { name: 'Extra helmet', group: 'riding', icon: 'helmet', dayRate: 10_000, stock: 12 },
  { name: 'Riding gloves', group: 'riding', icon: 'gloves', dayRate: 5_000, stock: 12 },
  { name: 'Saddlebags', group: 'riding', icon: 'saddlebags', dayRate: 12_000, stock: 4 },
  { name: 'Tail bag', group: 'riding', icon: 'tail_bag', dayRate: 8_000, stock: 6 },
  { name: 'Phone mount', group: 'riding', icon: 'phone_mount', dayRate: 4_000, stock: 10 },
  { name: 'USB charger', group: 'riding', icon: 'usb_charger', dayRate: 3_000, stock: 10 },
  { name: 'Action camera', group: 'riding', icon: 'action_camera', dayRate: 50_000, stock: 3 },
  { name: 'Spare fuel can', group: 'riding', icon: 'fuel_can', dayRate: 5_000, stock: 8 },
  { name: 'Tent', group: 'camping', icon: 'tent', dayRate: 30_000, stock: 2 },
  { name: 'Sleeping bag', group: 'camping', icon: 'sleeping_bag', dayRate: 12_000, stock: 8 },
  { name: 'Torch', group: 'camping', icon: 'torch', dayRate: 3_000, stock: 8 },
  { name: 'Stove', group: 'camping', icon: 'stove', dayRate: 10_000, stock: 4 },
  { name: 'Cookware', group: 'camping', icon: 'cookware', dayRate: 6_000, stock: 4 },
];
