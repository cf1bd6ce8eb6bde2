import { seededRandom } from '../seededRandom.js';
import { GRID_TURN } from './origin.js';
import { GROUNDS, MAIN_ROADS, PLACE_NAMES, PLOTS, RIVER, SIDE_ROADS, TOWN_BOX, TRUCK_STOP } from './plan.js';
import { growScenery, RIVERBANKS } from './scenery.js';

const FIELD_M = 400;
const FIELDS_BETWEEN_LANES = 3;
const RIVER_REACH_M = 6000;
const RIVER_STEP_M = 12;
// The least pixels per metre at which each kind of detail is worth drawing.
const SHOWS_FROM = { fields: 0.03, buildings: 0.16, labels: 0.42 };

function trace(items, add) {
  const path = new Path2D();
  for (const item of items) add(path, item);
  return path;
}

const boxes = (list) =>
  trace(list, (path, [left, bottom, right, top]) => path.rect(left, bottom, right - left, top - bottom));

const lines = (list) =>
  trace(list, (path, [first, ...rest]) => {
    path.moveTo(...first);
    for (const spot of rest) path.lineTo(...spot);
  });

function traceTown() {
  const { buildings, trees } = growScenery();
  const riverXs = Array.from(
    { length: (2 * RIVER_REACH_M) / RIVER_STEP_M },
    (_, i) => i * RIVER_STEP_M - RIVER_REACH_M,
  );
  const drives = Object.values(PLOTS).map(({ wayOut }) => wayOut.slice(0, 2));
  return {
    buildings: boxes(buildings),
    shadows: boxes(buildings.map(([left, bottom, right, top]) => [left, bottom - 1.6, right + 1, top])),
    trees: trace(trees, (path, [x, y, radius]) => {
      path.moveTo(x + radius, y);
      path.arc(x, y, radius, 0, 2 * Math.PI);
    }),
    river: lines([riverXs.map((x) => [x, RIVER.yAt(x)])]),
    drives: lines([...drives, [TRUCK_STOP.entrance, TRUCK_STOP.spot]]),
    sideRoads: lines(SIDE_ROADS.map(({ line }) => line)),
    mainRoads: lines(MAIN_ROADS.map(({ line }) => line)),
  };
}

let town;

function createBrush(context, scale) {
  return {
    fill(path, colour) {
      context.fillStyle = colour;
      context.fill(path);
    },
    stroke(path, colour, widthM, extraPx = 0) {
      const lineWidth = Math.max(widthM, 0.6 / scale) + extraPx / scale;
      Object.assign(context, { strokeStyle: colour, lineWidth, lineCap: 'round', lineJoin: 'round' });
      context.stroke(path);
    },
  };
}

/** Farmland goes on for ever, so a site anywhere on Earth has ground under it. */
function paintCountry({ fill, stroke }, colours, corners) {
  const [[west, east], [south, north]] = ['x', 'y'].map((axis) => {
    const cells = corners.map((corner) => corner[axis] / FIELD_M);
    return [Math.floor(Math.min(...cells)), Math.ceil(Math.max(...cells))];
  });
  const lanes = [];
  for (let column = west; column <= east; column += 1) {
    for (let row = south; row <= north; row += 1) {
      const [x, y] = [column * FIELD_M, row * FIELD_M];
      const crop = seededRandom(Math.imul(column, 73_856_093) ^ Math.imul(row, 19_349_663))();
      fill(
        boxes([[x, y, x + FIELD_M, y + FIELD_M]]),
        colours.fields[Math.floor(crop * colours.fields.length)],
      );
      if (column % FIELDS_BETWEEN_LANES === 0)
        lanes.push([
          [x, y],
          [x, y + FIELD_M],
        ]);
      if (row % FIELDS_BETWEEN_LANES === 0)
        lanes.push([
          [x, y],
          [x + FIELD_M, y],
        ]);
    }
  }
  stroke(lines(lanes), colours.road, 8);
}

function paintTown({ fill, stroke }, colours, scale) {
  town ??= traceTown();
  fill(boxes([TOWN_BOX]), colours.land);
  fill(boxes([RIVERBANKS]), colours.grass);
  for (const { surface, box } of GROUNDS) fill(boxes([box]), colours[surface]);
  stroke(town.river, colours.water, RIVER.widthM);
  stroke(town.sideRoads, colours.kerb, 10, 2);
  stroke(town.drives, colours.road, 7);
  stroke(town.sideRoads, colours.road, 10);
  stroke(town.mainRoads, colours.mainKerb, 16, 2);
  stroke(town.mainRoads, colours.mainRoad, 16);
  if (scale < SHOWS_FROM.buildings) return;
  fill(town.shadows, colours.shadow);
  fill(town.buildings, colours.building);
  fill(town.trees, colours.tree);
}

function paintLabels(context, colours, toScreen) {
  function write(text, [x, y], { colour, turn = 0, slant = 'normal' }) {
    const point = toScreen.transformPoint({ x, y });
    context.save();
    context.translate(point.x, point.y);
    context.rotate(turn);
    Object.assign(context, {
      font: `${slant} 500 11px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
      textAlign: 'center',
      textBaseline: 'middle',
      lineJoin: 'round',
      lineWidth: 2.5,
      strokeStyle: colours.halo,
      fillStyle: colour,
    });
    context.strokeText(text, 0, 0);
    context.fillText(text, 0, 0);
    context.restore();
  }

  for (const { name, line, labels } of [...MAIN_ROADS, ...SIDE_ROADS]) {
    const turn = (line[0][0] === line[1][0] ? Math.PI / 2 : 0) - GRID_TURN;
    for (const spot of labels) write(name, spot, { colour: colours.label, turn });
  }
  for (const { name, spot, green } of PLACE_NAMES)
    write(name, spot, { colour: green ? colours.greenLabel : colours.label });
  write(RIVER.name, [RIVER.labelX, RIVER.yAt(RIVER.labelX)], { colour: colours.waterLabel, slant: 'italic' });
}

/** Paints a view `width` by `height` in which the town's middle lies at `origin`, at `scale` pixels a metre. */
export function paintWorld(context, colours, { width, height, origin, scale }) {
  const toScreen = new DOMMatrix()
    .translate(origin.x, origin.y)
    .scale(scale, -scale)
    .rotate((GRID_TURN * 180) / Math.PI);
  const corners = [0, width].flatMap((x) =>
    [0, height].map((y) => toScreen.inverse().transformPoint({ x, y })),
  );
  const brush = createBrush(context, scale);

  context.fillStyle = colours.fields[0];
  context.fillRect(0, 0, width, height);
  context.save();
  context.setTransform(context.getTransform().multiply(toScreen));
  if (scale >= SHOWS_FROM.fields) paintCountry(brush, colours, corners);
  paintTown(brush, colours, scale);
  context.restore();
  if (scale >= SHOWS_FROM.labels) paintLabels(context, colours, toScreen);
}
