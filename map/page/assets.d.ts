declare module "*.css";

declare module "*.geojson" {
  const text: string;
  export default text;
}
