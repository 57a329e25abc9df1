import type { VehicleType } from '@zoji/core';

interface VehicleSilhouette {
  wheelbase: number;
  wheelRadius: number;
  /** Filled: seat, engine and mudguards. */
  bodyPath: string;
  /** Stroked: fork, handlebar, frame and exhaust. */
  tubesPath: string;
  /** Filled in the accent colour: the tank or main panel. */
  accentPath: string;
  /** Stroked in the background colour: cooling fins and covers. */
  detailPath: string;
}

/** Side views in centimetres from the rear tyre's contact point, with y increasing upwards. */
export const VEHICLE_SILHOUETTES: Record<VehicleType, VehicleSilhouette> = {
  adventure: {
    wheelbase: 147,
    wheelRadius: 34,
    bodyPath:
      'M-12 84V92H14Q30 80 46 82L58 86V75H96V52Q104 44 99 28H58Q52 40 56 60H40L16 78Z' +
      'M-34 95H-4V113Q-4 117 -8 117H-30Q-34 117 -34 113Z' +
      'M124 82Q144 89 166 78L126 74ZM137 107C120 108 120 89 137 90ZM135 110Q132 124 120 134L124 110Z',
    tubesPath: 'M147 34L108 113H96M0 34L56 41M60 28H44L-6 54M98 30L110 90L128 98M-30 90H-10',
    detailPath: 'M74 68H91M74 63H91M74 58H91M68 41a8 8 0 1 0 16 0a8 8 0 1 0 -16 0',
    accentPath: 'M61 78V87L74 98Q102 103 108 94V82Q107 78 102 78Z',
  },
  classic: {
    wheelbase: 139,
    wheelRadius: 32,
    bodyPath:
      'M16 88Q30 80 53 83V72H92V48Q100 38 94 24H50L44 50Q26 56 26 74Q14 78 16 88Z' +
      'M-16 77H11V85H-13Q-18 84 -16 77Z' +
      'M-42 36A42 42 0 0 0 41 42L35 41A36 36 0 0 1 -36 36Z' +
      'M98 28A41 41 0 0 0 172 57L166 55A35.5 35.5 0 0 1 104 29ZM129 104C110 105 110 85 129 86Z',
    tubesPath: 'M139 32L103 108H88M110 95H118M0 32L50 35M5 34L16 70M-28 27L88 22Q106 24 100 60H92',
    detailPath: 'M70 65H87M70 60H87M70 55H87M63 38a8 8 0 1 0 16 0a8 8 0 1 0 -16 0M34 70H54V58H44Z',
    accentPath: 'M56 78Q68 99 89 99C110 99 110 75 92 75H59Q55 75 56 78Z',
  },
  dualsport: {
    wheelbase: 142,
    wheelRadius: 35,
    bodyPath:
      'M-38 95H-8Q36 82 58 89L62 76L90 68V54Q98 44 92 31H56L52 62L30 66L6 81Z' +
      'M106 66Q112 100 170 83Q120 86 111 66ZM116 120L129 108L131 95L120 93Z',
    tubesPath: 'M142 35L101 116H90M109 101H122M0 35L56 43M56 34L34 56L-14 76M93 34L104 88',
    detailPath: 'M70 63H85M70 58H85M66 44a7 7 0 1 0 14 0a7 7 0 1 0 -14 0',
    accentPath: 'M61 90L80 101Q98 103 103 95L111 90L98 70L65 79Z',
  },
  scooter: {
    wheelbase: 127,
    wheelRadius: 24,
    bodyPath:
      'M-22 76Q-24 85 -14 85L56 79Q62 76 59 70Z' +
      'M16 44L38 35L55 48Q54 30 64 29H84C100 34 92 70 88 94H106Q124 80 130 58Q146 55 151 43' +
      'Q112 58 102 28Q100 18 90 18H24ZM89 98V108Q104 114 112 104L108 98Z',
    tubesPath: 'M127 24L96 103H78M-22 32L26 24',
    detailPath: 'M110 70L121 65M31 27a4 4 0 1 0 8 0a4 4 0 1 0 -8 0',
    accentPath: 'M-34 70Q-20 75 0 72L56 67Q58 48 39 38Q20 49 -4 52Q-26 56 -34 70Z',
  },
};
