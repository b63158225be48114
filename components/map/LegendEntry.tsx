import { Image } from "expo-image";

import { AppText } from "@/components/common/AppText";
import { Row } from "@/components/common/Layout";

interface Props {
  /** The map's own marker, so that the legend cannot differ from it. */
  svg: string;
  label: string;
  isLarge?: boolean;
}

export function LegendEntry({ svg, label, isLarge }: Props) {
  const size = isLarge ? 28 : 18;
  return (
    <Row style={{ gap: isLarge ? 12 : 2 }}>
      <Image
        source={`data:image/svg+xml;base64,${btoa(svg)}`}
        alt=""
        contentFit="contain"
        style={{ width: size, height: size }}
      />
      <AppText variant={isLarge ? "caption" : "smallBold"} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Row>
  );
}
