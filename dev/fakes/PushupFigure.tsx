import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Polygon, Polyline } from 'react-native-svg';

import { colors, hillColors } from '../../src/config/theme';
import {
  getDistance,
  getMidpoint,
  type Point,
} from '../../src/domain/pushups/geometry';
import type { Keypoints } from '../../src/domain/pushups/keypoints';
import { SYNTHETIC_PICTURE_SIZE } from './syntheticKeypoints';

const ARM_SEGMENT_LENGTH = 83;

const figureColors = {
  mat: colors.surface,
  legs: hillColors.middle,
  torso: hillColors.back,
  arms: colors.secondary,
  keypoint: colors.accent,
};

type PushupFigureProps = { keypoints: Keypoints };

function formatPoints(...points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** Returns the outward point that is `ARM_SEGMENT_LENGTH` from both joints. */
function getElbow(shoulder: Point, wrist: Point): Point {
  const span = getDistance(shoulder, wrist);
  const bend = Math.sqrt(
    Math.max(0, ARM_SEGMENT_LENGTH ** 2 - (span / 2) ** 2),
  );
  const normalScale = (Math.sign(wrist.x - shoulder.x) * bend) / span;
  const midpoint = getMidpoint(shoulder, wrist);
  return {
    x: midpoint.x + (wrist.y - shoulder.y) * normalScale,
    y: midpoint.y - (wrist.x - shoulder.x) * normalScale,
  };
}

/** Draws synthetic keypoints as a person on a mat, in place of the camera picture. */
export function PushupFigure({ keypoints }: PushupFigureProps): ReactElement {
  const {
    leftShoulder,
    rightShoulder,
    leftWrist,
    rightWrist,
    leftHip,
    rightHip,
  } = keypoints;
  const neck = getMidpoint(leftShoulder, rightShoulder);
  const floor = getMidpoint(leftWrist, rightWrist);
  const leftFoot = { x: floor.x + 16, y: floor.y - 24 };
  const rightFoot = { x: floor.x - 16, y: floor.y - 24 };

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SYNTHETIC_PICTURE_SIZE} ${SYNTHETIC_PICTURE_SIZE}`}
    >
      <Ellipse
        cx={floor.x}
        cy={floor.y}
        rx={200}
        ry={36}
        fill={figureColors.mat}
      />
      <G
        fill="none"
        strokeWidth={26}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Polyline
          points={formatPoints(leftFoot, leftHip, rightHip, rightFoot)}
          stroke={figureColors.legs}
        />
        <Polygon
          points={formatPoints(leftShoulder, leftHip, rightHip, rightShoulder)}
          fill={figureColors.torso}
          stroke={figureColors.torso}
        />
        <Polyline
          points={formatPoints(
            leftWrist,
            getElbow(leftShoulder, leftWrist),
            leftShoulder,
            rightShoulder,
            getElbow(rightShoulder, rightWrist),
            rightWrist,
          )}
          stroke={figureColors.arms}
        />
      </G>
      <G stroke={figureColors.mat} strokeWidth={4}>
        <Circle cx={neck.x} cy={neck.y - 34} r={38} fill={figureColors.arms} />
        {[leftShoulder, rightShoulder, leftWrist, rightWrist].map(
          ({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={9}
              fill={figureColors.keypoint}
            />
          ),
        )}
      </G>
    </Svg>
  );
}
