export { palette } from './palette';
export { COLUMN_WIDTH, PULSE, radius, space, TOUCH_TARGET } from './metrics';
export { FONT_FILES, typeScale, type TextVariant } from './typography';
