declare module "*.css";

declare module "*.geojson" {
  const feature: { geometry: import("../layers/types").MapPolygon };
  export default feature;
}
