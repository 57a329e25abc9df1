import { buildEllipsePath, type Point } from '../geometry';
import {
  clipToPath,
  fillCircle,
  fillGlow,
  fillGradient,
  fillPath,
  mapRange,
  type Markup,
  strokeDashes,
  strokePath,
  transformGroup,
  translateGroup,
} from '../svg';
import type { SceneContext } from './lighting';

const LAMPLIGHT = '#FFE3A0';

export function drawHouseboat({ applyLight }: SceneContext, origin: Point, scale: number): Markup {
  return transformGroup(
    { origin, scale },
    fillGradient(
      'M-190 0H190L170 70H-170Z',
      [0, applyLight('#6B4028'), 0.4],
      [1, applyLight('#6B4028'), 0],
    ),
    fillPath('M-170 -20V-92H170V-20Z', applyLight('#C98F55', 0.12)),
    mapRange(8, (index) => fillPath(`M${index * 41 - 156} -42v-28q12 -20 24 0v28Z`, LAMPLIGHT)),
    fillPath('M-196 -90L-150 -124H150L196 -90Z', applyLight('#8C3B2E', 0.12)),
    strokeDashes('M-190 -87H190M-170 -30H170', applyLight('#F6E3C0'), 8, '6 5'),
    fillPath(
      'M-232 -36Q-190 -20 -150 -22H150Q190 -20 232 -36L196 2H-196Z',
      applyLight('#55341F', 0.12),
    ),
  );
}

export function drawShikara({ applyLight }: SceneContext, origin: Point, scale: number): Markup {
  return transformGroup(
    { origin, scale },
    strokePath('M-130 10H130M-90 24H100M-50 38H40', applyLight('#8A5A2A'), 7, 0.3),
    strokePath('M-60 -20V-100M10 -20V-100M76 -20V-100', applyLight('#55341F'), 5),
    fillPath(
      'M-60 -100h34q-6 40 -34 52ZM76 -100h-34q6 40 34 52ZM-54 -16v-26q30 -6 40 10h84v16Z',
      applyLight('#D2382F'),
    ),
    fillPath('M-84 -98Q0 -136 102 -104L98 -92H-80Z', applyLight('#F7BC2A')),
    strokeDashes('M-80 -90H98', applyLight('#D2382F'), 8, '10 5'),
    fillPath('M-140 -26Q-140 -70 -122 -72Q-104 -66 -100 -20Z', applyLight('#3B4660')),
    fillCircle([-121, -81], 10, applyLight('#8A5A3C')),
    strokePath('M-100 -64L-166 18', applyLight('#55341F'), 5),
    fillPath(
      'M-200 -48Q-120 -18 0 -20T210 -56Q160 2 90 2H-100Q-160 0 -200 -48Z',
      applyLight('#F7BC2A'),
    ),
    strokePath('M-150 -20Q0 4 156 -22', applyLight('#1B7A78'), 6),
  );
}

export function drawTimberHut({ applyLight }: SceneContext, origin: Point, scale: number): Markup {
  return transformGroup(
    { origin, scale },
    fillPath('M-90 0V-60H10V0Z', applyLight('#6E482E')),
    fillPath('M10 0V-60L50 -112L90 -60V0Z', applyLight('#B5804E')),
    fillPath('M-104 -54L-62 -120H52L104 -54H92L50 -106L10 -54Z', applyLight('#C23F30')),
    fillPath('M-70 -40h20v20h-20ZM-30 -40h20v20h-20ZM38 -44h24V0H38Z', LAMPLIGHT),
  );
}

export function drawHillFort({ applyLight }: SceneContext, origin: Point): Markup {
  return translateGroup(
    origin,
    fillGradient(
      'M-520 300Q-260 150 -150 -4H150Q260 130 520 300Z',
      [0, applyLight('#5F8468', 0.3)],
      [1, applyLight('#5F8468', 0.75)],
    ),
    fillGradient(
      'M-520 300Q-260 150 -150 -4H-30L-90 60L-40 90L-150 180L-110 300Z',
      [0, applyLight('#2A6260'), 0.4],
      [1, applyLight('#2A6260'), 0],
    ),
    fillPath('M-140 0V-62h40v18h56V-96H50v52h50V-66h40V0Z', applyLight('#D9A672', 0.15)),
    fillPath('M-140 0V-62h16V0ZM-44 0V-96h26V0ZM100 0V-66h14V0Z', applyLight('#9A6C54', 0.15)),
    strokeDashes('M-140 -65h40M-44 -99H50M100 -69h40', applyLight('#D9A672', 0.15), 8, '9 6'),
    strokeDashes('M-6 -70H44M-90 -24H96', applyLight('#6B4838', 0.15), 14, '7 14'),
  );
}

export function drawStupa({ applyLight }: SceneContext, origin: Point, scale: number): Markup {
  const bodyPath =
    'M-90 0V-30h14V-84h-8V-98h26v-16h12v-16h14C-70 -200 -40 -210 0 -210S70 -200 32 -130h14v16h12v16h26v14h-8V-30h14V0Z';
  return transformGroup(
    { origin, scale },
    fillPath(bodyPath, applyLight('#FFFAF0')),
    clipToPath(
      bodyPath,
      fillPath('M-100 0V-220H-10Q-30 -170 -14 -130L-30 -90V0Z', applyLight('#54407F'), 0.25),
    ),
    fillPath('M-84 -98H84v12H-84ZM-20 -226H20v18H-20Z', applyLight('#A8382C')),
    fillPath('M-14 -226L-3 -316H3L14 -226Z', applyLight('#EDB23A')),
    fillCircle([0, -324], 9, applyLight('#EDB23A')),
    fillPath('M-6 -146v-24q14 -22 28 0v24Z', applyLight('#A8382C')),
  );
}

export function drawTent(origin: Point, scale: number): Markup {
  return transformGroup(
    { origin, scale },
    fillGlow(buildEllipsePath([0, -40], 260, 170), '#FFC061', 0.6),
    fillPath('M-150 0Q-110 -140 -10 -146Q100 -140 140 0Z', '#E8792A'),
    fillPath('M-50 0Q-50 -110 -10 -146Q100 -140 140 0Z', '#F9AE3B'),
    fillPath('M0 0Q4 -80 32 -104Q80 -70 92 0Z', '#FFF0BE'),
    strokePath('M-190 0L-112 -80M180 0L104 -80', LAMPLIGHT, 2),
  );
}
