/** The middle of the made-up town. Everything in it is measured in metres east and north of here. */
export const ORIGIN = { lat: 41.52, lng: -88.2 };
