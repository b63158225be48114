/** Shows one of the map's marker drawings outside the map. */
export function MarkerImage({ svg, height = 20 }: { svg: string; height?: number }) {
  return <img src={`data:image/svg+xml,${encodeURIComponent(svg)}`} alt="" height={height} />;
}
