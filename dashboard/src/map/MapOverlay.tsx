import { Box, type BoxProps, type ElementProps } from "@mantine/core";

import classes from "./MapCanvas.module.css";

/** A card that floats over the map. */
export function MapOverlay(props: BoxProps & ElementProps<"div">) {
  return <Box className={classes.overlay} {...props} />;
}
