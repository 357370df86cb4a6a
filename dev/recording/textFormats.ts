import { type Options, parse } from 'csv-parse/sync';
import { Matrix4 } from 'three/src/math/Matrix4.js';
import { Quaternion } from 'three/src/math/Quaternion.js';
import { z } from 'zod';

import type { Putt } from '../simulation/readPuttFromFrames';
import { parseWithSchema, withErrorContext } from '../tools/command';

import type { CameraIntrinsics } from '~/core/sensor/types';
import { STIMP_RANGE } from '~/core/settings/settings';

export interface OdometryRow {
  readonly timestampS: number;
  readonly frameNumber: number;
  readonly cameraToWorld: readonly number[];
  /** For the colour image. Null in exports that have no per-frame intrinsics. */
  readonly intrinsics: CameraIntrinsics | null;
}

type CsvOptions = Omit<Options, 'columns' | 'on_record' | 'onRecord'>;

const REQUIRED_COLUMNS = ['timestamp', 'frame', 'x', 'y', 'z', 'qx', 'qy', 'qz', 'qw'];
const QUATERNION_LENGTH_TOLERANCE = 0.01;
/** A session's origin is where it started, so a larger coordinate is a corrupt value. */
const MAX_COORDINATE_M = 10_000;

const numberCell = z
  .string()
  .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, {
    error: ({ input }) => `expected a number, found "${input}"`,
  })
  .transform(Number)
  .pipe(z.number());
const coordinate = z.number().min(-MAX_COORDINATE_M).max(MAX_COORDINATE_M);
const coordinateCell = numberCell.pipe(coordinate);
const positiveCell = numberCell.pipe(z.number().positive());

const poseSchema = z.object({
  timestamp: numberCell,
  frame: numberCell.pipe(z.int().nonnegative()),
  x: coordinateCell,
  y: coordinateCell,
  z: coordinateCell,
  qx: numberCell,
  qy: numberCell,
  qz: numberCell,
  qw: numberCell,
});

const intrinsicsSchema = z.object({
  fx: positiveCell,
  fy: positiveCell,
  cx: positiveCell,
  cy: positiveCell,
});

const groundPointSchema = z.object({ x: coordinate, z: coordinate });

const puttSchema = z.object({
  ball: groundPointSchema,
  hole: groundPointSchema,
  stimp: z.number().min(STIMP_RANGE.min).max(STIMP_RANGE.max),
});

/** A spreadsheet may have saved the file with semicolons or tabs, or with the padding in quotes. */
function getCsvOptions(text: string): CsvOptions {
  const delimiter = /[;\t]/.exec(text.split('\n', 1)[0].trim())?.[0] ?? ',';
  return {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    // Spreadsheets write semicolons in the locales whose decimal mark is a comma.
    cast: (cell) => (delimiter === ';' ? cell.replace(',', '.') : cell).trim(),
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  };
}

function parseHeader(cells: string[]): string[] {
  const columns = cells.map((cell) => cell.toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`the first line must be a header, and it lacks ${missingColumns.join(', ')}`);
  }
  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) {
    throw new Error(`the header has the column ${repeatedColumn} twice`);
  }
  return columns;
}

function parseOdometryRow(cells: Record<string, string>): OdometryRow {
  const pose = parseWithSchema(poseSchema, cells);
  const rotation = new Quaternion(pose.qx, pose.qy, pose.qz, pose.qw);
  if (Math.abs(rotation.length() - 1) > QUATERNION_LENGTH_TOLERANCE) {
    throw new Error(`the quaternion qx, qy, qz, qw has length ${rotation.length()}, expected 1`);
  }
  const hasIntrinsics = Object.keys(intrinsicsSchema.shape).some((column) => cells[column]);
  return {
    timestampS: pose.timestamp,
    frameNumber: pose.frame,
    cameraToWorld: new Matrix4()
      .makeRotationFromQuaternion(rotation.normalize())
      .setPosition(pose.x, pose.y, pose.z)
      .toArray(),
    intrinsics: hasIntrinsics ? parseWithSchema(intrinsicsSchema, cells) : null,
  };
}

function assertAscending(previous: OdometryRow, row: OdometryRow): void {
  if (row.frameNumber <= previous.frameNumber) {
    throw new Error(`frame ${row.frameNumber} follows frame ${previous.frameNumber}`);
  }
  if (row.timestampS <= previous.timestampS) {
    throw new Error(`timestamp ${row.timestampS} follows timestamp ${previous.timestampS}`);
  }
}

export function parseOdometry(text: string): OdometryRow[] {
  const records = parse<{ record: Record<string, string>; info: { lines: number } }>(text, {
    ...getCsvOptions(text),
    columns: parseHeader,
    info: true,
  });
  if (records.length === 0) {
    throw new Error('the file has no frames');
  }
  const rows: OdometryRow[] = [];
  for (const { record, info } of records) {
    withErrorContext(`line ${info.lines}`, () => {
      const row = parseOdometryRow(record);
      if (rows.length > 0) {
        assertAscending(rows[rows.length - 1], row);
      }
      rows.push(row);
    });
  }
  return rows;
}

export function parseCameraMatrix(text: string): CameraIntrinsics {
  const rows = parse(text, getCsvOptions(text)).map((cells) => cells.filter((cell) => cell !== ''));
  if (rows.length !== 3 || rows.some((cells) => cells.length !== 3)) {
    throw new Error(
      `expected 3 rows of 3 numbers, found row lengths [${rows.map((cells) => cells.length)}]`
    );
  }
  const [[fx, , cx], [, fy, cy]] = rows;
  return parseWithSchema(intrinsicsSchema, { fx, fy, cx, cy });
}

export function parsePutt(text: string): Putt {
  return parseWithSchema(puttSchema, JSON.parse(text));
}
