import * as THREE from 'three';

import { createGrainTexture } from './textures';
import type { Course } from '../course';

import { BALL_DIAMETER_M, HOLE_DIAMETER_M } from '~/core/dimensions';

export const TURF_RADIUS_M = 60;
export const SUN_DIRECTION = new THREE.Vector3(-0.62, 0.72, -0.1).normalize();

const SEGMENT_COUNT = 64;
/** A green's slopes are too gentle to show under a true cosine law. */
const RELIEF_EXAGGERATION = 4;

const vertexShader = /* glsl */ `
  uniform vec3 sunDirection;
  varying vec2 ground;
  varying float light;
  varying float haze;

  void main() {
    vec3 relief = normalize(vec3(normal.xz * ${RELIEF_EXAGGERATION}.0, normal.y).xzy);
    vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
    ground = position.xz;
    light = 0.42 + 0.85 * dot(relief, sunDirection);
    haze = min(length(viewPosition.xyz) / 220.0, 0.3);
    gl_Position = projectionMatrix * viewPosition;
  }
`;

const fragmentShader = /* glsl */ `
  uniform sampler2D grainTexture;
  uniform vec3 sunDirection;
  uniform vec2 ball;
  uniform vec2 secondBall;
  uniform vec2 hole;
  varying vec2 ground;
  varying float light;
  varying float haze;

  const float BALL_RADIUS = ${BALL_DIAMETER_M / 2};
  const float HOLE_RADIUS = ${HOLE_DIAMETER_M / 2};

  // The shadow of an upright capsule that stands at base.
  float computeShadow(vec2 base, float height, float radius, float pixelSize) {
    vec2 axis = -sunDirection.xz / sunDirection.y * height;
    vec2 offset = ground - base;
    float along = clamp(dot(offset, axis) / dot(axis, axis), 0.0, 1.0);
    // Widening and fading by the pixel's size keeps a thin, distant shadow from aliasing.
    float reach = 1.1 * radius + pixelSize;
    return radius / reach * (1.0 - smoothstep(0.6 * radius, reach, length(offset - along * axis)));
  }

  void main() {
    float grain = texture2D(grainTexture, ground * 0.7, -0.7).r - 0.5;
    float mottle = texture2D(grainTexture, ground * 0.021).r - 0.5;
    float pixelSize = length(dFdy(ground));
    if (distance(ground, hole) < HOLE_RADIUS) discard;

    float stripe = smoothstep(-0.12, 0.12, sin(dot(ground, vec2(1.9, 3.1))));
    vec3 color = mix(vec3(0.335, 0.520, 0.205), vec3(0.375, 0.565, 0.230), stripe);

    // Distance past the edge of an oval green that surrounds the putt.
    vec2 fromCenter = (ground - 0.5 * hole) * vec2(1.0, 0.9);
    float outside = length(fromCenter) - 0.45 * length(hole) - 5.2 + 0.5 * sin(0.5 * ground.x + 1.0);
    float fringe = smoothstep(0.0, 0.06, outside);
    float rough = smoothstep(1.2, 1.5, outside + mottle);
    color = mix(color, vec3(0.275, 0.455, 0.165), fringe);
    color = mix(color, vec3(0.190, 0.335, 0.115), rough);
    color *= 1.0 + grain * (0.42 + 0.3 * fringe) + mottle * (0.07 + 0.2 * fringe + 0.4 * rough);

    float shadow = max(
      computeShadow(ball, 1.6 * BALL_RADIUS, BALL_RADIUS, pixelSize),
      computeShadow(secondBall, 1.6 * BALL_RADIUS, BALL_RADIUS, pixelSize));
    shadow = max(shadow, 0.7 * computeShadow(hole, 2.1, 0.011, pixelSize));
    gl_FragColor = vec4(mix(color * light * (1.0 - 0.65 * shadow), vec3(0.62, 0.72, 0.7), haze), 1.0);
  }
`;

/** Maps -1 to 1 onto the turf's width, with most vertices near the putt. */
function toGroundOffsetM(unitOffset: number): number {
  return TURF_RADIUS_M * (0.08 * unitOffset + 0.92 * unitOffset ** 3);
}

function createTurfGeometry({ green, hole }: Course): THREE.BufferGeometry {
  const geometry = new THREE.PlaneGeometry(2, 2, SEGMENT_COUNT, SEGMENT_COUNT);
  const positions = geometry.rotateX(-Math.PI / 2).getAttribute('position');
  for (let index = 0; index < positions.count; index++) {
    const x = toGroundOffsetM(positions.getX(index));
    const z = toGroundOffsetM(positions.getZ(index)) + hole.z / 2;
    positions.setXYZ(index, x, green.getHeight(x, z), z);
  }
  geometry.computeVertexNormals();
  return geometry;
}

/** The green with its mowing stripes, fringe, rough and shadows, and an opening for the cup. */
export function createTurf(course: Course): THREE.Mesh {
  const { ball, secondBall, hole } = course;
  const material = new THREE.ShaderMaterial({
    vertexShader,
    fragmentShader,
    uniforms: {
      grainTexture: { value: createGrainTexture() },
      sunDirection: { value: SUN_DIRECTION },
      ball: { value: [ball.x, ball.z] },
      secondBall: { value: [secondBall.x, secondBall.z] },
      hole: { value: [hole.x, hole.z] },
    },
  });
  return new THREE.Mesh(createTurfGeometry(course), material);
}
