/** Values by frame number. A single entry is a constant. */
export type Keyframes<Value> = Record<number, Value>;

export interface LayerMotion {
  offset?: Keyframes<[x: number, y: number]>;
  /** Percentages. */
  scale?: Keyframes<[x: number, y: number]>;
  /** Degrees clockwise. */
  rotation?: Keyframes<number>;
  /** A percentage. */
  opacity?: Keyframes<number>;
}

export interface Pose {
  frameCount: number;
  /** By group id in mascot.svg. A hidden group appears only in the poses that list it. */
  layers: Record<string, LayerMotion>;
}

export const FRAMES_PER_SECOND = 30;

const HIDDEN: LayerMotion = { opacity: { 0: 0 } };

// With reduced motion the app shows the middle frame, so that frame must represent its pose.
export const POSES: Record<string, Pose> = {
  idle: {
    frameCount: 180,
    layers: {
      body: {
        scale: { 0: [100, 100], 45: [101, 104], 90: [100, 100], 135: [101, 104], 180: [100, 100] },
      },
      tail: { rotation: { 0: 0, 50: 6, 110: -5, 180: 0 } },
      head: { rotation: { 0: 0, 45: -3, 90: 0, 135: 2, 180: 0 } },
      eye: { scale: { 66: [100, 100], 69: [100, 6], 74: [100, 100] } },
      pupil: {
        offset: {
          20: [0, 0],
          26: [-1, -3],
          62: [-1, -3],
          70: [0, 0],
          112: [0, 0],
          118: [-6, 2],
          150: [-6, 2],
          156: [0, 0],
        },
      },
    },
  },
  importing: {
    frameCount: 54,
    layers: {
      root: { rotation: { 0: 0, 7: -3, 12: 1, 18: 0 } },
      head: { rotation: { 0: 0, 7: -7, 12: 0, 42: 0, 47: -4, 54: 0 } },
      tongue: { scale: { 8: [0, 0], 12: [106, 106], 16: [100, 100], 40: [100, 100], 46: [0, 0] } },
      eye: {
        scale: { 0: [100, 100], 7: [100, 70], 12: [112, 112], 42: [112, 112], 54: [100, 100] },
      },
      pupil: { offset: { 0: [1, -1] } },
      tail: { rotation: { 0: 0, 7: -6, 14: 10, 30: 2, 54: 0 } },
    },
  },
  pleased: {
    frameCount: 80,
    layers: {
      root: {
        offset: { 5: [0, 0], 12: [0, -13], 19: [0, 0], 25: [0, -6], 31: [0, 0] },
        scale: { 0: [100, 100], 5: [104, 93], 12: [98, 102], 19: [103, 95], 25: [100, 100] },
      },
      head: { rotation: { 0: -2, 12: -7, 50: -5, 80: -2 } },
      tail: { rotation: { 0: 0, 12: 12, 22: -6, 32: 8, 48: 0 } },
      cheek: { scale: { 0: [120, 120] } },
      sparkles: {
        scale: { 6: [0, 0], 16: [115, 115], 24: [100, 100], 62: [100, 100], 74: [0, 0] },
      },
      eye: HIDDEN,
      pupil: HIDDEN,
      smilingEye: {},
      openMouth: {},
    },
  },
  sleeping: {
    frameCount: 120,
    layers: {
      body: { scale: { 0: [100, 97], 60: [101, 103], 120: [100, 97] } },
      head: { rotation: { 0: 10, 60: 7, 120: 10 } },
      tail: { rotation: { 0: -4, 60: -1, 120: -4 } },
      smallZ: { offset: { 0: [-3, 8], 120: [3, -4] }, opacity: { 0: 0, 25: 100, 80: 100, 105: 0 } },
      largeZ: {
        offset: { 0: [-3, 8], 120: [3, -8] },
        opacity: { 25: 0, 50: 100, 95: 100, 120: 0 },
      },
      eye: HIDDEN,
      pupil: HIDDEN,
      closedEye: {},
    },
  },
};
