import { seededRandom } from '../seededRandom.js';
import { AVENUE_XS, GROUNDS, LANDMARKS, RIVER, STREET_YS, TOWN_BOX } from './plan.js';

const SETBACK_M = 15;
const SQUARE_METRES_PER_TREE = 520;
const BRIDGE_XS = [-760, -100, 540];

export const RIVERBANKS = [TOWN_BOX[0], -372, TOWN_BOX[2], -138];

const LOTS = {
  homes: { frontM: [12, 17], depthM: [11, 17], gapM: 8, gardens: true },
  shops: { frontM: [20, 42], depthM: [26, 44], gapM: 3 },
  works: { frontM: [44, 76], depthM: [28, 44], gapM: 12 },
};

function zoningOf([left, bottom]) {
  if (bottom < -130 || bottom > 130) return 'homes';
  if (left < -100) return left < -600 ? 'homes' : 'works';
  return left < 220 || (left < 540 && bottom === 0) ? 'shops' : 'homes';
}

const overlap = (a, b) => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];
const isTaken = (box) => GROUNDS.some((ground) => overlap(box, ground.box));
const neighbours = (lines) => lines.slice(1).map((line, i) => [lines[i], line]);

/** The town's buildings, as boxes, and its trees, as `[x, y, radius]`. They are the same on every run. */
export function growScenery() {
  const random = seededRandom(1871);
  const between = ([least, most]) => least + random() * (most - least);
  const buildings = [...LANDMARKS];
  const trees = [];
  const plant = (x, y) => trees.push([x, y, between([3, 6.5])]);

  function lineStreet([left, right], kerbY, inward, { frontM, depthM, gapM, gardens }) {
    for (let x = left; right - x >= frontM[0];) {
      const end = Math.min(x + between(frontM), right);
      const frontY = kerbY + inward * (SETBACK_M + (gardens ? between([0, 5]) : 0));
      const backY = frontY + inward * between(depthM);
      buildings.push([x, Math.min(frontY, backY), end, Math.max(frontY, backY)]);
      if (gardens && random() < 0.7) plant(between([x, end]), backY + inward * between([9, 26]));
      x = end + gapM;
    }
  }

  for (const [left, right] of neighbours(AVENUE_XS)) {
    for (const [bottom, top] of neighbours(STREET_YS)) {
      const block = [left, bottom, right, top];
      if (isTaken(block) || overlap(block, RIVERBANKS)) continue;
      const frontage = [left + SETBACK_M, right - SETBACK_M];
      lineStreet(frontage, bottom, 1, LOTS[zoningOf(block)]);
      lineStreet(frontage, top, -1, LOTS[zoningOf(block)]);
    }
  }

  function plantWood([left, bottom, right, top], isClear) {
    for (let count = ((right - left) * (top - bottom)) / SQUARE_METRES_PER_TREE; count > 0; count -= 1) {
      const [x, y] = [between([left + 8, right - 8]), between([bottom + 8, top - 8])];
      if (isClear(x, y)) plant(x, y);
    }
  }

  for (const { box } of GROUNDS.filter(({ wooded }) => wooded)) plantWood(box, () => true);
  plantWood(
    RIVERBANKS,
    (x, y) =>
      Math.sin(x / 70) + Math.cos(y / 45) > -0.2 &&
      Math.abs(y - RIVER.yAt(x)) > RIVER.widthM * 0.75 &&
      BRIDGE_XS.every((bridgeX) => Math.abs(x - bridgeX) > SETBACK_M) &&
      !isTaken([x - 6, y - 6, x + 6, y + 6]),
  );

  return { buildings, trees };
}
