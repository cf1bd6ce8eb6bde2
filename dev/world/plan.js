// The plan of Millbrook, a made-up town. A spot is [x, y] in metres, and a box is [left, bottom, right, top].

export const AVENUE_XS = [-760, -600, -440, -270, -100, 60, 220, 380, 540, 700];
export const STREET_YS = [-640, -510, -380, -130, 0, 130, 260, 390, 520, 650];
export const TOWN_BOX = [AVENUE_XS[0], STREET_YS[0], AVENUE_XS.at(-1), STREET_YS.at(-1)];

const [WEST, SOUTH, EAST, NORTH] = TOWN_BOX;
const FAR = 30_000;

const street = (name, y, from = WEST, to = EAST, labelAt = []) => ({
  name,
  line: [
    [from, y],
    [to, y],
  ],
  labels: labelAt.map((x) => [x, y]),
});

const avenue = (name, x, from = SOUTH, to = NORTH, labelAt = []) => ({
  name,
  line: [
    [x, from],
    [x, to],
  ],
  labels: labelAt.map((y) => [x, y]),
});

export const MAIN_ROADS = [
  street('Foundry Road', 0, -FAR, FAR, [-520, 140, 620]),
  avenue('Mill Avenue', -100, -FAR, FAR, [-445, 195, 585]),
];

export const SIDE_ROADS = [
  street('Prairie Street', 650),
  street('Hickory Street', 520, WEST, EAST, [-185]),
  street('Chapel Street', 390, WEST, EAST, [-355, 140]),
  street('Kiln Street', 260, WEST, 220, [-20]),
  street('Kiln Street', 260, 380),
  street('Market Street', 130, WEST, -440),
  street('Market Street', 130, -100, EAST, [460]),
  street('Canal Street', -130, WEST, 220, [-355]),
  street('Canal Street', -130, 540),
  street('Wharf Road', -380, WEST, EAST, [140]),
  street('Cooper Street', -510, WEST, EAST, [-355]),
  street('Meadow Street', -640),
  avenue('Tanner Avenue', -760),
  avenue('Birch Avenue', -600, -130),
  avenue('Quarry Avenue', -440, -130, NORTH, [325]),
  avenue('Slate Avenue', -270, 260),
  avenue('Slate Avenue', -270, -130, 0),
  avenue('Orchard Avenue', 60, -130, NORTH, [325]),
  avenue('Linden Avenue', 220, -130, NORTH, [455]),
  avenue('Alder Avenue', 380, 0),
  avenue('Ferry Avenue', 540, SOUTH, NORTH, [-65]),
  avenue('Willow Avenue', 700, -130),
  ...[-600, -440, -270, 60, 220, 380, 700].map((x) => avenue('', x, SOUTH, -380)),
];

export const RIVER = {
  name: 'Otter River',
  widthM: 46,
  yAt: (x) => -268 + 34 * Math.sin(x / 190 + 2.9) + 12 * Math.sin(x / 83),
  labelX: 90,
};

/** Where a carried asset is set down, clear of every site. */
export const TRUCK_STOP = { spot: [-14, -62], entrance: [-14, 0] };

/**
 * The demo company's places. `wayOut` runs from the middle of each to the truck stop's entrance, and
 * `bays` are the spots where equipment is kept, out of radio range of the road.
 */
export const PLOTS = {
  yard: {
    outline: [
      [-422, 20],
      [-168, 20],
      [-122, 70],
      [-122, 242],
      [-422, 242],
    ],
    wayOut: [
      [-276, 112],
      [-276, 0],
    ],
    bays: [
      [-276, 122],
      [-364, 92],
      [-352, 176],
      [-190, 172],
      [-192, 96],
    ],
  },
  riverside: {
    outline: [
      [240, -20],
      [470, -20],
      [470, -150],
      [420, -204],
      [240, -204],
    ],
    wayOut: [
      [344, -100],
      [344, 0],
    ],
    bays: [
      [344, -104],
      [288, -152],
      [416, -92],
    ],
  },
  school: {
    centre: [300, 262],
    radiusM: 76,
    wayOut: [
      [296, 260],
      [220, 260],
      [220, 0],
    ],
    bays: [
      [298, 240],
      [310, 290],
    ],
  },
};

/** Ground that has its own buildings, in place of a block's usual ones. */
export const GROUNDS = [
  { surface: 'paving', box: [-428, 14, -114, 248] },
  { surface: 'earth', box: [232, -212, 528, -14] },
  { surface: 'grass', box: [230, 140, 370, 380] },
  { surface: 'paving', box: [228, 226, 344, 276] },
  { surface: 'paving', box: [-86, -120, 50, -14] },
  { surface: 'grass', box: [-88, 270, 50, 380], wooded: true },
  { surface: 'grass', box: [-590, 140, -450, 250], wooded: true },
  { surface: 'grass', box: [230, -500, 370, -390], wooded: true },
];

export const LANDMARKS = [
  [-410, 196, -300, 232],
  [-284, 186, -222, 232],
  [-206, 200, -136, 232],
  [-410, 32, -330, 62],
  [-250, 32, -200, 56],
  [-160, 96, -134, 150],
  [254, -112, 280, -36],
  [280, -58, 322, -36],
  [368, -58, 456, -36],
  [330, -190, 408, -162],
  [384, -162, 408, -128],
  [486, -70, 518, -30],
  [258, 304, 344, 326],
  [330, 244, 356, 304],
  [262, 198, 330, 220],
  [-78, -112, -40, -86],
  [14, -112, 42, -70],
];

export const PLACE_NAMES = [
  { name: 'Truck stop', spot: [-56, -72] },
  { name: 'Kiln Park', spot: [-20, 326], green: true },
  { name: 'Otter Meadows', spot: [-330, -330], green: true },
];
