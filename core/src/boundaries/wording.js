import { formatNumber } from '../text.js';

const HECTARE_M2 = 10_000;
const SQUARE_KM_M2 = 1_000_000;

const threeFigures = (value) => formatNumber(Number(value.toPrecision(3)));

export function formatLength(metres) {
  return metres < 10_000 ? `${formatNumber(Math.round(metres))} m` : `${threeFigures(metres / 1000)} km`;
}

export function formatArea(areaM2) {
  if (areaM2 < HECTARE_M2) return `${formatNumber(Math.round(areaM2))} m²`;
  if (areaM2 < SQUARE_KM_M2) return `${threeFigures(areaM2 / HECTARE_M2)} ha`;
  return `${threeFigures(areaM2 / SQUARE_KM_M2)} km²`;
}

/** To about a metre, in the form that every map app accepts. */
export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
