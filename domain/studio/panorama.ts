export const MIN_PANORAMA_WIDTH = 2000;
/** The texture width that every phone's WebGL supports. */
export const MAX_PANORAMA_WIDTH = 4096;

const SPHERE_ASPECT_RATIO = 2;
const SPHERE_RATIO_TOLERANCE = 0.04;
/** Above 21:9, so that a full-screen photo or a screenshot does not pass as a sweep. */
const MIN_SWEEP_ASPECT_RATIO = 2.4;
const MAX_SWEEP_ASPECT_RATIO = 12;
/** A sweep does not record its angles. This is the vertical angle of a typical main camera held upright. */
const SWEEP_VERTICAL_DEGREES = 60;

export type PanoramaErrorCode = 'notPanorama' | 'panoramaTooSmall';

export interface FieldOfView {
  horizontalDegrees: number;
  verticalDegrees: number;
}

export function isFullSphere(aspectRatio: number): boolean {
  return Math.abs(aspectRatio - SPHERE_ASPECT_RATIO) <= SPHERE_RATIO_TOLERANCE;
}

/** Returns null for a full 2:1 panorama and for a wider sweep panorama. */
export function findPanoramaError({ width, height }: { width: number; height: number }): PanoramaErrorCode | null {
  const aspectRatio = width / height;
  const isSweep = aspectRatio >= MIN_SWEEP_ASPECT_RATIO && aspectRatio <= MAX_SWEEP_ASPECT_RATIO;
  if (!isSweep && !isFullSphere(aspectRatio)) return 'notPanorama';
  return width < MIN_PANORAMA_WIDTH ? 'panoramaTooSmall' : null;
}

export function getFieldOfView(aspectRatio: number): FieldOfView {
  if (isFullSphere(aspectRatio)) return { horizontalDegrees: 360, verticalDegrees: 180 };
  const horizontalDegrees = Math.min(360, SWEEP_VERTICAL_DEGREES * aspectRatio);
  return { horizontalDegrees, verticalDegrees: horizontalDegrees / aspectRatio };
}
