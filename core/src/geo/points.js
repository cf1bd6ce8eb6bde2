const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;

export const M_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** A longitude, or a difference of two, brought into -180 to 180. */
export const wrapLongitude = (degrees) =>
  Math.abs(degrees) <= 180 ? degrees : degrees - 360 * Math.round(degrees / 360);

export const metresPerDegreeEast = (lat) => M_PER_DEGREE * Math.cos(lat * RADIANS);

/** The great-circle (haversine) distance. */
export function distanceM(from, to) {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const haversine = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Where a point lies on a flat map around `origin`, the short way round the globe. */
export function offsetFrom(origin, { lat, lng }) {
  return {
    eastM: wrapLongitude(lng - origin.lng) * metresPerDegreeEast(origin.lat),
    northM: (lat - origin.lat) * M_PER_DEGREE,
  };
}

/** The inverse of `offsetFrom`. */
export function offsetBy(origin, { eastM = 0, northM = 0 }) {
  return {
    lat: origin.lat + northM / M_PER_DEGREE,
    lng: wrapLongitude(origin.lng + eastM / metresPerDegreeEast(origin.lat)),
  };
}
