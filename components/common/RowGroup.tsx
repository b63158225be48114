import { Children, Fragment, type ReactNode } from "react";

import { Card } from "./Card";
import { Divider } from "./Divider";
import { Column } from "./Layout";
import { SectionLabel } from "./SectionLabel";

/** A card of divided rows. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      {label !== undefined && <SectionLabel label={label} />}
      <Card isFlush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
