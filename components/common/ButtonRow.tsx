import { StyleSheet } from "react-native";

import { Button, type ButtonProps } from "./Button";
import { Row } from "./Layout";

export type ButtonList = (ButtonProps | false | undefined)[];

/** Buttons side by side, the primary one widest. They wrap when their labels do not fit. */
export function ButtonRow({ buttons, isCompact }: { buttons: ButtonList; isCompact?: boolean }) {
  return (
    <Row wraps style={styles.row}>
      {buttons.map(
        (button) =>
          button && (
            <Button
              key={button.label}
              isCompact={isCompact}
              style={{
                flexGrow: (button.variant ?? "primary") === "primary" ? 4 : 1,
                maxWidth: "100%",
              }}
              {...button}
            />
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch", alignSelf: "stretch" },
});
