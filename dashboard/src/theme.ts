import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  virtualColor,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from "@mantine/core";

import { COLORS, type ColorScheme, type ColorToken } from "@/theme/colors";
import { TONES, type Tone } from "@/theme/tones";

const SYSTEM_FONTS = '-apple-system, "Segoe UI", Roboto, system-ui, sans-serif';

export function getColorVariable(token: ColorToken): string {
  return `var(--machan-${token})`;
}

/** Makes each tone a Mantine colour that follows the colour scheme: `<Text c="danger">`. */
const TONE_COLORS = Object.fromEntries(
  Object.entries(TONES).flatMap(([name, { foreground }]) => [
    [`${name}Light`, colorsTuple(COLORS.light[foreground])],
    [`${name}Dark`, colorsTuple(COLORS.dark[foreground])],
    [name, virtualColor({ name, light: `${name}Light`, dark: `${name}Dark` })],
  ]),
);

/** Mantine derives tints by opacity; the palette's own pairs keep their contrast. */
const resolveVariantColors: VariantColorsResolver = (input) => {
  const defaults = defaultVariantColorsResolver(input);
  if (!input.color || !(input.color in TONES)) return defaults;
  const tone = TONES[input.color as Tone];
  const foreground = getColorVariable(tone.foreground);
  const tint = getColorVariable(tone.tint);
  switch (input.variant) {
    case "filled": {
      const hover = `color-mix(in srgb, ${foreground}, black 12%)`;
      return { ...defaults, background: foreground, hover, color: getColorVariable("onAccent") };
    }
    case "light":
      return {
        ...defaults,
        background: tint,
        hover: `color-mix(in srgb, ${tint}, ${foreground} 8%)`,
        color: foreground,
      };
    case "outline":
    case "subtle":
      return { ...defaults, hover: tint, color: foreground };
    default:
      return defaults;
  }
};

export const theme = createTheme({
  colors: TONE_COLORS,
  primaryColor: "brand",
  variantColorResolver: resolveVariantColors,
  respectReducedMotion: true,
  cursorType: "pointer",
  fontFamily: SYSTEM_FONTS,
  fontSizes: { xs: "0.8125rem", sm: "0.875rem", md: "0.9375rem", lg: "1.0625rem", xl: "1.25rem" },
  headings: {
    fontFamily: `Sora, ${SYSTEM_FONTS}`,
    fontWeight: "600",
    sizes: {
      h1: { fontSize: "1.5rem", fontWeight: "700" },
      h2: { fontSize: "1.0625rem" },
      h3: { fontSize: "0.9375rem" },
    },
  },
  radius: { xs: "6px", sm: "10px", md: "14px", lg: "20px", xl: "26px" },
  defaultRadius: "md",
  components: {
    Button: { defaultProps: { size: "md" } },
    Checkbox: { defaultProps: { radius: "xs", iconColor: getColorVariable("onAccent") } },
    DatePickerInput: { defaultProps: { size: "md" } },
    FileInput: { defaultProps: { size: "md" } },
    PasswordInput: { defaultProps: { size: "md" } },
    Select: {
      defaultProps: { size: "md", checkIconPosition: "right", comboboxProps: { shadow: "md" } },
    },
    Textarea: { defaultProps: { size: "md" } },
    TextInput: { defaultProps: { size: "md" } },
    Menu: { defaultProps: { shadow: "md", position: "bottom-end" } },
    Modal: {
      defaultProps: {
        centered: true,
        radius: "xl",
        padding: "lg",
        closeButtonProps: { "aria-label": "Close dialog" },
      },
    },
  },
});

function getSchemeVariables(scheme: ColorScheme): Record<string, string> {
  const colors = COLORS[scheme];
  return {
    ...Object.fromEntries(
      Object.entries(colors).map(([token, color]) => [`--machan-${token}`, color]),
    ),
    "--machan-canvas": scheme === "light" ? colors.surface : colors.pageBackground,
    "--mantine-color-body": colors.cardBackground,
    "--mantine-color-text": colors.text,
    "--mantine-color-dimmed": colors.textSecondary,
    "--mantine-color-placeholder": colors.textTertiary,
    "--mantine-color-error": colors.danger,
    "--mantine-color-default": colors.cardBackground,
    "--mantine-color-default-hover": colors.surface,
    "--mantine-color-default-color": colors.text,
    "--mantine-color-default-border": colors.controlBorder,
    "--mantine-color-disabled": colors.disabled,
    "--mantine-color-disabled-color": colors.textSecondary,
    "--mantine-primary-color-contrast": colors.onAccent,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: getSchemeVariables("light"),
  dark: getSchemeVariables("dark"),
});

/** Keeps an element light in dark mode, as paper is. */
export const LIGHT_SCHEME_STYLE = getSchemeVariables("light");
