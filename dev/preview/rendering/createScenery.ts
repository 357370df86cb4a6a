import * as THREE from 'three';

import { createTurf, SUN_DIRECTION, TURF_RADIUS_M } from './createTurf';
import { createCupTexture, createSkylineTexture } from './textures';
import type { Course } from '../course';

import { BALL_DIAMETER_M, HOLE_DIAMETER_M } from '~/core/dimensions';
import type { GroundPoint } from '~/core/geometry/types';

const CUP_DEPTH_M = 0.11;
const FLAGSTICK_HEIGHT_M = 2.1;
const FLAGSTICK_RADIUS_M = 0.0065;
const SKYLINE_HEIGHT_M = 34;

function createBall(): THREE.Mesh {
  const radiusM = BALL_DIAMETER_M / 2;
  return new THREE.Mesh(
    new THREE.SphereGeometry(radiusM, 20, 14).translate(0, radiusM, 0),
    new THREE.MeshLambertMaterial({ color: '#ffffff' })
  );
}

function createCup(): THREE.Mesh {
  const radiusM = HOLE_DIAMETER_M / 2 + 0.001;
  const wall = new THREE.MeshBasicMaterial({ map: createCupTexture(), side: THREE.BackSide });
  const floor = new THREE.MeshBasicMaterial({ color: '#0c0d0b', side: THREE.BackSide });
  return new THREE.Mesh(
    new THREE.CylinderGeometry(radiusM, radiusM, CUP_DEPTH_M).translate(0, -CUP_DEPTH_M / 2, 0),
    [wall, floor, floor]
  );
}

function createFlagstick(): THREE.Group {
  const stick = new THREE.Mesh(
    new THREE.CylinderGeometry(FLAGSTICK_RADIUS_M, FLAGSTICK_RADIUS_M, FLAGSTICK_HEIGHT_M, 8),
    new THREE.MeshLambertMaterial({ color: '#f4f1e6' })
  );
  stick.position.y = FLAGSTICK_HEIGHT_M / 2 - CUP_DEPTH_M;

  const cloth = new THREE.PlaneGeometry(0.5, 0.35, 16, 1).translate(0.25, 0, 0);
  const positions = cloth.getAttribute('position');
  for (let index = 0; index < positions.count; index++) {
    const x = positions.getX(index);
    positions.setY(index, positions.getY(index) - 0.3 * x * x);
    positions.setZ(index, 0.12 * x * Math.sin(20 * x));
  }
  cloth.computeVertexNormals();
  const flag = new THREE.Mesh(
    cloth,
    new THREE.MeshLambertMaterial({ color: '#e2403a', side: THREE.DoubleSide })
  );
  flag.position.y = FLAGSTICK_HEIGHT_M - CUP_DEPTH_M - 0.19;
  return new THREE.Group().add(stick, flag);
}

function createSkyline(): THREE.Mesh {
  const radiusM = 0.75 * TURF_RADIUS_M;
  return new THREE.Mesh(
    new THREE.CylinderGeometry(radiusM, radiusM, SKYLINE_HEIGHT_M, 48, 1, true).translate(
      0,
      SKYLINE_HEIGHT_M / 2 - 2,
      0
    ),
    new THREE.MeshBasicMaterial({ map: createSkylineTexture(), side: THREE.BackSide })
  );
}

/** Everything that the simulated camera sees. */
export function createScenery(course: Course): THREE.Scene {
  const sun = new THREE.DirectionalLight('#fff6e5', 1.3);
  sun.position.copy(SUN_DIRECTION);
  const scene = new THREE.Scene();
  scene.background = new THREE.Color('#5b97d6');
  scene.add(sun, new THREE.HemisphereLight('#f2f7ff', '#a9c096', 2.7), createTurf(course));

  function addOnGround(object: THREE.Object3D, { x, z }: GroundPoint): void {
    object.position.set(x, course.green.getHeight(x, z), z);
    scene.add(object);
  }
  addOnGround(createBall(), course.ball);
  addOnGround(createBall(), course.secondBall);
  addOnGround(createCup(), course.hole);
  addOnGround(createFlagstick(), course.hole);
  addOnGround(createSkyline(), { x: 0, z: course.hole.z / 2 });
  return scene;
}
