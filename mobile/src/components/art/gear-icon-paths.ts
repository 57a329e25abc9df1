import type { GearIconName } from '@zoji/core';

interface GearIconPaths {
  /** The item's main shape, outlined and tinted. */
  body: string;
  /** Strokes drawn over the body. */
  lines: string;
  /** The one feature that identifies the item at a small size, filled in full colour. */
  solid: string;
}

/** Path data on a 24-unit grid with a margin of about 2 units. */
export const GEAR_ICON_PATHS: Record<GearIconName, GearIconPaths> = {
  jacket: {
    body: 'M9 4.8 5.6 6.1Q4 6.8 3.7 8.6L2.2 18l3 .5L7 12v9h10v-9l1.8 6.5 3-.5-1.5-9.4Q20 6.8 18.4 6.1L15 4.8V3H9Z',
    lines: 'M12 7v14M7 18h10M7 12V9.5M17 12V9.5M14.5 11v2',
    solid: 'M9 3h6v2.2L12 8 9 5.2Z',
  },
  gloves: {
    body: 'M9 22v-4l-5-5.3a1.6 1.6 0 0 1 2.3-2.2L8 12V5a1.5 1.5 0 0 1 3 0V3.5a1.5 1.5 0 0 1 3 0v1a1.5 1.5 0 0 1 3 0v2.2a1.5 1.5 0 0 1 3 0V14q0 2.5-2 4v4Z',
    lines: 'M11 5v4M14 4.5V9M17 6.7V9M11.5 12.5h5.5',
    solid: 'M9 18h9v4H9Z',
  },
  helmet: {
    body: 'M3.6 16.8C.8 10.5 4.5 3.8 11.5 3.8c5 0 8.3 3 9.3 7.7l1 6q.2 2.8-2.8 2.7Z',
    lines: 'M17 17l1.8.3',
    solid: 'M20 8.5h-8a2.1 2.1 0 0 0-.8 4.1q4.5 1.9 10.2 2Z',
  },
  saddlebags: {
    body: 'M2 9h8.3v8.5A2.5 2.5 0 0 1 7.8 20H4.5A2.5 2.5 0 0 1 2 17.5ZM13.7 9H22v8.5a2.5 2.5 0 0 1-2.5 2.5h-3.3a2.5 2.5 0 0 1-2.5-2.5Z',
    lines: 'M6.15 16V9C6.15 2.5 17.85 2.5 17.85 9v7',
    solid: 'M2 9h8.3v3.5Q6.15 15 2 12.5ZM13.7 9H22v3.5q-4.15 2.5-8.3 0Z',
  },
  tail_bag: {
    body: 'M6 8h12q4 0 4 5.5T18 19H6q-4 0-4-5.5T6 8Z',
    lines: 'M9.5 8V6q0-1.5 1.5-1.5h2q1.5 0 1.5 1.5v2M7.3 8v13M16.7 8v13',
    solid: 'M5.5 11.7h3.6v3.6H5.5ZM14.9 11.7h3.6v3.6h-3.6Z',
  },
  phone_mount: {
    body: 'M9.5 2h5Q16 2 16 3.5V14q0 1.5-1.5 1.5h-5Q8 15.5 8 14V3.5Q8 2 9.5 2Z',
    lines: 'M11.2 4.5h1.6M12 15.5V19M2.5 19.2h3L8 20.5h8l2.5-1.3h3',
    solid: 'M6.5 7h3v4h-3q-1 0-1-1V8q0-1 1-1ZM17.5 7h-3v4h3q1 0 1-1V8q0-1-1-1ZM10 18.4h4v4.2h-4Z',
  },
  usb_charger: {
    body: 'M4 7h10v7.5Q14 17 11.5 17h-5Q4 17 4 14.5Z',
    lines: 'M5.8 7V2h6.4v5M8 4.5h.01M10 4.5h.01M9 17v1c0 5.3 11 5.3 11-1v-7',
    solid: 'M10 8.6l-3.4 4h2L8 15.4l3.4-4h-2Z',
  },
  action_camera: {
    body: 'M5.5 5h13Q21 5 21 7.5v8q0 2.5-2.5 2.5h-13Q3 18 3 15.5v-8Q3 5 5.5 5Z',
    lines: 'M6.5 3.5h3M10.5 18v3M13.5 18v3M8 21.2h8M15 7.7a3.2 3.2 0 1 0 .01 0Z',
    solid: 'M5.5 8h4v5h-4ZM15 9.5a1.4 1.4 0 1 0 .01 0Z',
  },
  fuel_can: {
    body: 'M5 9l5-6h7.5q2 0 2 2v14.5q0 2-2 2H7q-2 0-2-2Z',
    lines:
      'M12 6.3h4.3M10.6 12.8h3.3v3.4h-3.3ZM8.5 10.7l2.1 2.1M16 10.7l-2.1 2.1M8.5 18.3l2.1-2.1M16 18.3l-2.1-2.1',
    solid: 'M2.8 5.6 5.4 2.5 8.6 5.2 6 8.3Z',
  },
  tent: {
    body: 'M12 5.5 21 20H3Z',
    lines: 'M1.5 20h21M10.4 3 12 5.5 13.6 3',
    solid: 'M12 10.5q1 6 4 9.5H8q3-3.5 4-9.5Z',
  },
  sleeping_bag: {
    body: 'M12 2c4 0 6 3 6 7l-1.7 10.5Q16 22 13.5 22h-3Q8 22 7.7 19.5L6 9c0-4 2-7 6-7Z',
    lines: 'M6.4 10.8q5.6 1.6 11.2 0M7 14.8h7M7.6 18.2H13',
    solid: 'M12 4.6c4.2 0 4.2 4.4 0 4.4s-4.2-4.4 0-4.4Z',
  },
  torch: {
    body: 'M7 7h10v2.5L14.8 13v7.5q0 1.5-1.5 1.5h-2.6q-1.5 0-1.5-1.5V13L7 9.5Z',
    lines: 'M12 14.5v2M12 1.8V4M6.5 2.6 7.8 4.3M17.5 2.6l-1.3 1.7',
    solid: 'M7 7h10v2.8H7Z',
  },
  stove: {
    body: 'M6 22v-3q0-3.5 4-3.5h4q4 0 4 3.5v3Z',
    lines: 'M4.5 9H6l2 3h8l2-3h1.5M12 12v3.5M6 19.2h12',
    solid: 'M12 1.2c.5 2.3 3 3.5 3 6a3 2.8 0 0 1-6 0q0-1.5 1.1-2.6l.8 1.2q1.3-2 1.1-4.6Z',
  },
  cookware: {
    body: 'M5 12h14v6q0 3-3 3H8q-3 0-3-3Z',
    lines:
      'M2 14.5h3M19 14.5h3M4 12h16M11 7.7h2M7 6.5C5.5 5 8.5 4.3 7 2.7M17 6.5c-1.5-1.5 1.5-2.2 0-3.8',
    solid: 'M4.5 12C6 7.3 18 7.3 19.5 12Z',
  },
  other: {
    body: 'M12 2.5 20.5 7v10L12 21.5 3.5 17V7Z',
    lines: 'M3.5 7 12 11.5 20.5 7M12 11.5v10',
    solid: 'M6.5 5.4 9 4.1l8.5 4.5v4L15 13.9v-4Z',
  },
};
