export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { input: 14, card: 20, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 60;

export const floatingShadow = { boxShadow: "0 2px 10px rgba(16, 14, 26, 0.18)" };
export const pressedStyle = { opacity: 0.7 };
