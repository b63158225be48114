/** Small boundary files whose divisions are squares inside the bundled state outline. */

export type Square = [name: string, west: number, south: number];

const SQUARE_SIZE = 0.5;

function buildRing(west: number, south: number): number[][] {
  const [east, north] = [west + SQUARE_SIZE, south + SQUARE_SIZE];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** The name is in the property `DIV_NAME`. */
export function buildGeoJson(...squares: Square[]): string {
  const features = squares.map(([name, west, south], index) => ({
    type: "Feature",
    properties: { OBJECTID: index + 1, DIV_NAME: name },
    geometry: { type: "Polygon", coordinates: [buildRing(west, south)] },
  }));
  return JSON.stringify({ type: "FeatureCollection", features });
}

export function buildKml([name, west, south]: Square): string {
  const ring = `<LinearRing><coordinates>${buildRing(west, south).join(" ")}</coordinates></LinearRing>`;
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><name>${name}</name><Polygon><outerBoundaryIs>${ring}</outerBoundaryIs></Polygon></Placemark></kml>`;
}
